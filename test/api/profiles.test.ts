// A family's profiles.
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { type Family, startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let family: Family;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (family = await server.signIn()));
afterAll(() => server.stop());

const create = (fields = {}, by = family) =>
  by.post('/profiles', { id: randomUUID(), name: 'Léa', grade: '4e', ...fields });
const listed = async () => (await family.get('/profiles')).body;

test('names are trimmed, kept as typed and listed in the order that they were added', async () => {
  expect(await listed()).toEqual([]);
  const names = ['Zoé', 'N’Golo', '<b>Léa</b>', '🦊'.repeat(30)];
  for (const name of names) await create({ name: ` ${name} ` });
  expect(await listed()).toMatchObject(names.map((name) => ({ name, accountId: family.accountId })));
});

test.each([
  { name: ' ' },
  { name: 'a'.repeat(31) },
  { name: 'L\0a' },
  { grade: 'CM2' },
  { id: '1' },
  { specialities: 'ses' },
])('%j is refused by name and stores nothing', async (fields) => {
  const message = expect.stringMatching(`^${Object.keys(fields)[0]}: `);
  expect(await create(fields)).toMatchObject({ status: 400, body: { code: 'invalid_request', message } });
  expect(await listed()).toEqual([]);
});

test('the limit of six holds when devices race, and each profile has its own colour', async () => {
  const answers = await Promise.all(Array.from({ length: 9 }, () => create()));
  expect(answers.filter(({ status, body }) => status === 409 && body.code === 'profile_limit')).toHaveLength(
    3,
  );
  const profiles = await listed();
  expect(new Set(profiles.map(({ avatarColor }) => avatarColor)).size).toBe(6);
  expect((await create({ id: profiles[0].id })).status).toBe(200);
});

test('a repeated creation neither makes a twin nor undoes a later change', async () => {
  const { id } = await family.addProfile();
  await family.patch(`/profiles/${id}`, { name: 'Léonie' });
  await create({ id });
  expect(await listed()).toMatchObject([{ id, name: 'Léonie', grade: '4e' }]);
});

test('specialities are kept only in the grades that have them', async () => {
  const { id } = await family.addProfile('Sam', '1re', ['ses', 'ses', 'nsi']);
  const after = async (change: object) => (await family.patch(`/profiles/${id}`, change)).body.specialities;
  expect([await after({}), await after({ grade: 'Tle' }), await after({ grade: '2nde' })]).toEqual([
    ['ses', 'nsi'],
    ['ses', 'nsi'],
    [],
  ]);
});

test('the last profile stays, even when two devices each delete one', async () => {
  const profiles = [await family.addProfile(), await family.addProfile('Tom')];
  const answers = await Promise.all(profiles.map(({ id }) => family.delete(`/profiles/${id}`)));
  expect(answers.map(({ status, body }) => body.code ?? status).sort()).toEqual([204, 'last_profile']);
  expect(await listed()).toHaveLength(1);
});

test('a deletion can be repeated, and the profile never comes back', async () => {
  const [kept, { id }] = [await family.addProfile(), await family.addProfile('Tom')];
  await family.delete(`/profiles/${id}`);
  expect((await family.delete(`/profiles/${id}`)).status).toBe(204);
  expect((await create({ id })).body.code).toBe('profile_not_found');
  expect(await listed()).toEqual([kept]);
});

test('another account’s profile is not found', async () => {
  const profile = await family.addProfile();
  const stranger = await server.signIn();
  const path = `/profiles/${profile.id}`;
  const answers = [
    await create({ id: profile.id }, stranger),
    await stranger.patch(path, { name: 'X' }),
    await stranger.delete(path),
  ];
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await listed()).toEqual([profile]);
});

// Receipts, gifts, and the premium that they give.
import { createJwsVerifier, type Purchase } from '@pupitre/backend';
import { DAY_MS } from '@pupitre/core';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { identifyCaller } from '../../backend/src/services/tokenService';
import { latestCode } from '../../dev/server/testLogin';
import { openSigningKey } from '../../dev/store/signingKey';
import { type Family, startTestServer, type TestServer } from '../support/server';

const START = Date.now();
const day = (count: number) => new Date(START + count * DAY_MS).toISOString();

let server: TestServer;
let family: Family;
let purchase: Purchase;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => {
  server.clock.set(START);
  family = await server.signIn();
  purchase = {
    originalTransactionId: randomUUID(),
    planMonths: 1,
    expiresAt: day(30),
    willRenew: true,
    refunded: false,
    signedAt: day(0),
  };
});
afterAll(() => server.stop());

const present = (receipt: string, by = family) => by.post('/entitlement/verify', { receipt });
const tell = async (news: Partial<Purchase> = {}, by = family) =>
  (await present(await server.receipt({ ...purchase, ...news }), by)).body;

/** What the app is told, which must also be what the gate on paid content decides. */
async function isPremium(who = family) {
  const { isPremium: told } = (await who.get('/entitlement')).body;
  expect((await identifyCaller(server.context, who.token)).premium).toBe(told);
  return told;
}

async function startAfresh() {
  await family.post('/me/deletion-code');
  await family.delete('/me', { code: latestCode(server.mails, family.email) });
  family = await server.signIn();
}

test('a receipt gives premium up to its own expiry, however often it is restored', async () => {
  expect((await family.get('/entitlement')).body).toMatchObject({
    isPremium: false,
    planMonths: null,
    expiresAt: null,
  });
  const { refunded, signedAt, ...terms } = purchase;
  for (const today of [day(0), day(1), day(29.99)]) {
    server.clock.set(today);
    expect(await tell()).toEqual({
      ...terms,
      accountId: family.accountId,
      isPremium: true,
      lastVerifiedAt: today,
    });
    expect(await isPremium()).toBe(true);
  }
  server.clock.set(day(30));
  expect(await tell()).toMatchObject({ isPremium: false, willRenew: false, expiresAt: day(30) });
  expect(await isPremium()).toBe(false);
});

test('cancelling keeps access until the end of the paid period', async () => {
  await tell();
  expect(await tell({ willRenew: false, signedAt: day(1) })).toMatchObject({
    isPremium: true,
    willRenew: false,
    expiresAt: day(30),
  });
});

test('a renewal extends premium, and no older or shorter receipt shortens it', async () => {
  await tell({ expiresAt: day(60), signedAt: day(30) });
  await tell();
  expect((await tell({ originalTransactionId: randomUUID(), expiresAt: day(-5) })).expiresAt).toBe(day(60));
});

test('a refund sticks against the older receipt, even once the account is deleted', async () => {
  await tell();
  await tell({ refunded: true, signedAt: day(1) });
  await tell();
  expect(await isPremium()).toBe(false);
  await startAfresh();
  await tell();
  expect(await isPremium()).toBe(false);
});

test('paying again after a refund gives premium again', async () => {
  await tell({ planMonths: 12, expiresAt: day(365), refunded: true });
  expect(await tell({ signedAt: day(1) })).toMatchObject({ isPremium: true, expiresAt: day(30) });
});

test('an active purchase belongs to one account, even when two race for it', async () => {
  const rivals = [family, await server.signIn()];
  const answers = await Promise.all(rivals.map((rival) => tell({}, rival)));
  expect(answers.map(({ code }) => code).sort()).toEqual(['receipt_in_use', undefined]);
  expect((await Promise.all(rivals.map(isPremium))).sort()).toEqual([false, true]);
});

test('a renewal or a refund brought by another account goes to the owner', async () => {
  const stranger = await server.signIn();
  await tell();
  server.clock.set(day(31));
  expect((await tell({ expiresAt: day(60), signedAt: day(30) }, stranger)).code).toBe('receipt_in_use');
  expect([await isPremium(), await isPremium(stranger)]).toEqual([true, false]);
  expect((await tell({ refunded: true, signedAt: day(31) }, stranger)).originalTransactionId).toBeNull();
  expect(await isPremium()).toBe(false);
});

test('a purchase can be restored to a new account once its own is deleted', async () => {
  await tell();
  await startAfresh();
  expect((await tell()).isPremium).toBe(true);
});

test('a subscription that has ended can be bought again for another account', async () => {
  const other = await server.signIn();
  await tell({ willRenew: false });
  server.clock.set(day(40));
  await tell({ expiresAt: day(70), signedAt: day(40) }, other);
  expect([await isPremium(), await isPremium(other)]).toEqual([false, true]);
});

test('forged, altered, unsigned and malformed receipts unlock nothing', async () => {
  const encode = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const [header, payload, signature] = (await server.receipt(purchase)).split('.');
  const receipts = [
    await openSigningKey(join(server.context.settings.mediaDir, 'forger')).sign(purchase),
    [header, encode({ ...purchase, aud: 'pupitre', expiresAt: day(9000) }), signature].join('.'),
    [encode({ alg: 'none' }), payload, ''].join('.'),
    await server.receipt({ expiresAt: 'for ever' }),
    'premium',
  ];
  for (const receipt of receipts)
    expect(await present(receipt)).toMatchObject({ status: 400, body: { code: 'invalid_receipt' } });
  expect(await isPremium()).toBe(false);
});

test('a server with no store key refuses every receipt, and one with an unreadable key does not start', async () => {
  expect(await (await createJwsVerifier({ storePublicKeys: [] })).verify(await server.receipt())).toBeNull();
  await expect(createJwsVerifier({ storePublicKeys: ['missing.pem'] })).rejects.toThrow(
    'STORE_PUBLIC_KEYS names missing.pem',
  );
});

test('an operator grants premium and ends it, leaving what the family paid for', async () => {
  const env = { ...process.env, DATABASE_URL: server.context.settings.databaseUrl };
  const premium = async (...args: string[]) =>
    (await promisify(execFile)('npm', ['run', '-s', 'premium', '--', ...args], { env })).stdout;
  expect(await premium('grant', family.email.toUpperCase(), '--until', '2099-07-31')).toMatch(
    /premium until 2099-07-31.*granted/,
  );
  expect(await isPremium()).toBe(true);
  expect(await tell()).toMatchObject({ planMonths: null, expiresAt: expect.stringMatching(/^2099/) });
  expect(await premium('end', family.email)).toContain(`premium until ${day(30)} (1-month`);
});

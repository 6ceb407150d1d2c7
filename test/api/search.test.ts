// GET /search.
import type { SearchResult } from '@pupitre/core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import type { LessonDraft } from '../support/content';
import type { Family } from '../support/server';
import { startStudyServer, type StudyServer } from '../support/study';

const FILLER = 'Cette phrase ne dit rien de bien utile. '.repeat(6);
const LESSONS: LessonDraft[] = [
  {
    id: 'distances',
    title: 'Les distances',
    text: `${FILLER}On pense à Pythagore, encore à Pythagore, toujours à Pythagore. ${FILLER}`,
  },
  { id: 'racines', title: 'La racine carrée', keywords: ['Pythagore'], courseOnly: true },
  {
    id: 'theoreme',
    title: 'Le théorème de Pythagore',
    text: "On calcule l'hypoténuse et son carré.",
    courseOnly: true,
  },
  { id: 'triplets', grade: '3e', title: 'Les triplets de Pythagore', courseOnly: true },
  { id: 'thales', title: 'Le théorème de Thalès', courseOnly: true },
  { id: 'froide', title: 'La guerre froide', text: 'De 1947-1991, deux blocs.', courseOnly: true },
  { id: 'revolution', title: 'La Révolution', text: 'Une loi, une guerre, un journal.', courseOnly: true },
  { id: 'mondiale', title: 'La Deuxième Guerre mondiale', courseOnly: true },
  { id: 'republique', title: 'La Ve République', courseOnly: true },
  { id: 'versailles', title: 'Louis XIV à Versailles', courseOnly: true },
  { id: 'tangente', title: 'Le nombre dérivé', courseOnly: true },
  { id: 'son', title: 'Le son', text: 'Les signaux du cœur.', courseOnly: true },
];

let server: StudyServer;
let family: Family;

beforeAll(async () => {
  server = await startStudyServer(LESSONS);
  family = await server.signIn(undefined, { premium: true });
});
afterAll(() => server.stop());

async function search(q: string, rest = 'grade=4e'): Promise<SearchResult[]> {
  const { status, body } = await family.get(`/search?q=${encodeURIComponent(q)}&${rest}`);
  expect(status).toBe(200);
  return body.results;
}
const found = async (q: string, rest?: string) => (await search(q, rest)).map(({ lessonId }) => lessonId);

it.each([
  ['pytagore', 'theoreme', ['Pythagore']],
  ['pyhtagore', 'theoreme', ['Pythagore']],
  ['pyth', 'theoreme', ['Pythagore']],
  ['thales', 'thales', ['Thalès']],
  ['  THÉORÈME de thalès '.normalize('NFD'), 'thales', ['théorème', 'Thalès']],
  ['guerre froid', 'froide', ['guerre', 'froide']],
  ['les gerres froides', 'froide', ['guerre', 'froide']],
  ['1991', 'froide', ['1991']],
  ['revolutio', 'revolution', ['Révolution']],
  ['lois', 'revolution', ['loi']],
  ['journaux', 'revolution', ['journal']],
  ['signal', 'son', ['signaux']],
  ['coeur', 'son', ['cœur']],
  ['son', 'son', ['son']],
  ['ww2', 'mondiale', ['Deuxième', 'Guerre', 'mondiale']],
  ['2nde guerre mondiale', 'mondiale', ['Deuxième', 'Guerre', 'mondiale']],
  ['seconde guerre mondiale', 'mondiale', ['Deuxième', 'Guerre', 'mondiale']],
  ['5ème république', 'republique', ['Ve', 'République']],
  ['louis 14', 'versailles', ['Louis', 'XIV']],
  ['dérivées', 'tangente', ['dérivé']],
  ['cours de maths thales 4eme', 'thales', ['Thalès']],
  ["l'hypotenuse", 'theoreme', ['hypoténuse']],
])('finds "%s", and names the words to highlight', async (q, lessonId, matches) => {
  expect((await search(q))[0]).toMatchObject({ lessonId, matches });
});

it('ranks titles above key words above text', async () => {
  expect(await found('pythagore')).toEqual(['theoreme', 'racines', 'distances']);
});

it('adds other grades on request, after the pupil’s own', async () => {
  expect(await found('pythagore', 'grade=4e&scope=all')).toEqual([
    'theoreme',
    'racines',
    'distances',
    'triplets',
  ]);
  expect(await found('pythagore', 'grade=3e&scope=grade')).toEqual(['triplets']);
});

it('shows the passage that matches', async () => {
  const result = (await search('pythagore')).at(-1);
  expect(result).toMatchObject({ title: 'Les distances', grade: '4e', subjectName: 'Mathématiques' });
  expect(result?.excerpt).toMatch(/^On pense à Pythagore.{80,130}\p{L}…$/u);
});

it.each(['confidentiel', 'confidentielle', 'narration', 'xylophone', '1990', '', "':* & !(|\\", '%'])(
  'finds nothing for "%s", paid text included',
  async (q) => {
    expect(await found(q, 'grade=4e&scope=all')).toEqual([]);
  },
);

it('follows edits and withdrawals', async () => {
  await server.publish([{ id: 'faute', title: 'Selon Pytagore', courseOnly: true }]);
  await server.publish([{ id: 'faute', title: 'Selon Pythagore', courseOnly: true }]);
  expect(await found('pytagore', 'grade=4e&scope=all')).toEqual(['faute']);
  expect(await found('thales', 'grade=4e&scope=all')).toEqual([]);
});

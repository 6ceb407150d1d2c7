import { expect, it } from 'vitest';
import { searchTitles } from './titleSearch';

const lessons = [
  ['pythagore', '4e', 'Le théorème de Pythagore', 'hypoténuse'],
  ['thales', '3e', 'Le théorème de Thalès'],
  ['froide', '3e', 'La guerre froide (1947-1991)'],
  ['mondiale', '3e', 'La Première Guerre mondiale'],
  ['coeur', '5e', 'Le cœur et l’effort'],
].map(([id, grade, title, ...keywords]) => ({ id, grade, title, keywords, chapterTitle: 'Chapitre' }));
const found = (query, grade = '3e') => searchTitles(lessons, query, grade).map(({ lessonId }) => lessonId);

it.each([
  ['pytagore', 'pythagore'],
  ['THALES', 'thales'],
  ['guerre froid', 'froide'],
  ['les guerres mondiales', 'mondiale'],
  ['ww1', 'mondiale'],
  ['1ère guerre mondiale', 'mondiale'],
  ['maths pythagore 4e', 'pythagore'],
  ['hypoten', 'pythagore'],
  ['coeur', 'coeur'],
  ["l'effort", 'coeur'],
])('finds "%s" among the titles', (query, id) => {
  expect(found(query)).toEqual([id]);
});

it.each(['volcan', '1948', '(*', ' '])('finds nothing for "%s"', (query) => {
  expect(found(query)).toEqual([]);
});

it("puts the pupil's grade first, and names the words to highlight as they are spelt", () => {
  expect([found('theoreme', '3e')[0], found('theoreme', '4e')[0]]).toEqual(['thales', 'pythagore']);
  expect(searchTitles(lessons, 'theoreme de thales', '3e')[0].matches).toEqual(['théorème', 'Thalès']);
});

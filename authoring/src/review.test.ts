import { appendFileSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { folderWith, lessonText } from '../test/lessons';
import { compileLesson } from './compile';
import { recordReview } from './review';

const review = { by: 'Zoé : #1', on: '2027-01-05' };

test('a review holds until the text is edited', async () => {
  const file = folderWith({ 'a.md': lessonText('Un texte.') })('a.md');
  expect(await recordReview([file], review)).toEqual([]);
  expect((await compileLesson(file)).lesson.credit).toEqual({ author: null, review });
  appendFileSync(file, 'Un ajout.');
  expect((await compileLesson(file)).lesson.credit.review).toBeNull();
});

test('no review is recorded while one of the lessons has a problem', async () => {
  const resolvePath = folderWith({ 'a.md': lessonText('a'), 'b.md': lessonText('$\\foo$', 'b') });
  expect(await recordReview([resolvePath('a.md'), resolvePath('b.md')], review)).toHaveLength(1);
  expect(readFileSync(resolvePath('a.md'), 'utf8')).toBe(lessonText('a'));
});

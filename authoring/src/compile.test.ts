import { readFileSync } from 'node:fs';
import { exerciseSetSchema, poolSchema, sheetSchema } from '@pupitre/core/schemas';
import { expect, test, vi } from 'vitest';
import { folderWith, lessonText } from '../test/lessons';
import { compileLesson, compileLessons } from './compile';
import { importQuestions } from './import/importQuestions';
import { parseMarkdown } from './markdown/parseMarkdown';

const guide = parseMarkdown(readFileSync('docs/auteurs/guide.md', 'utf8')).root.children;

function writeExamplesFile(language) {
  const examples = guide.filter(({ lang }) => lang === language).map(({ value }) => value);
  return folderWith({ [`a.${language}`]: examples.join('\n\n') })(`a.${language}`);
}

test('the examples of the authors’ guide make a lesson in the API’s shapes', async () => {
  const { lesson, problems } = await compileLesson(writeExamplesFile('markdown'));
  expect(problems).toEqual([]);
  expect(sheetSchema.parse(lesson.course).id).toBe(`${lesson.id}-cours`);
  expect(sheetSchema.parse(lesson.revision).id).toBe(`${lesson.id}-revision`);
  expect(poolSchema.parse(lesson.pool).questions.map(({ kind }) => kind)).toEqual(['multi', 'numeric']);
  expect(exerciseSetSchema.parse(lesson.exercises).items.map(({ kind }) => kind)).toEqual([
    'order',
    'match',
    'blank',
  ]);
  expect(lesson.preview.videoHeadings).toEqual(['À toi de jouer']);
});

test.each(['csv', 'gift'])('the guide’s %s example imports', async (language) => {
  expect(await importQuestions(writeExamplesFile(language))).toMatchObject({ imported: 2, skipped: [] });
});

test('many lessons come back in order, with progress, and a twin id is refused', async () => {
  const ids = Array.from({ length: 40 }, (_, index) => `l${index}`);
  const resolvePath = folderWith({
    ...Object.fromEntries(ids.map((id) => [id, lessonText('a', id)])),
    twin: lessonText('a', 'l0'),
  });
  const onProgress = vi.fn();
  const results = await compileLessons([...ids, 'twin'].map(resolvePath), onProgress);
  expect(results.map(({ lesson }) => lesson?.id)).toEqual([...ids, undefined]);
  expect(onProgress).toHaveBeenLastCalledWith(41, 41);
});

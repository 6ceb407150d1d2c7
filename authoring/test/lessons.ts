// Throwaway lesson files for the tests.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { compileLesson } from '../src';

/** Returns a function that gives the path of a name in the new folder. */
export function folderWith(files: Record<string, string | Uint8Array>) {
  const dir = mkdtempSync(path.join(tmpdir(), 'pupitre-lessons-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  const at = (name = '') => path.join(dir, name);
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(at(name)), { recursive: true });
    writeFileSync(at(name), content);
  }
  return at;
}

/** `body` starts at line 7. */
export const lessonText = (body: string, id = 'essai') =>
  `---\nid: ${id}\ntitre: Essai\nauteur: modèle\n---\n# Cours\n${body}\n`;

export const compile = (body: string) => compileLesson(folderWith({ 'a.md': lessonText(body) })('a.md'));

export async function compiled(body: string) {
  const { lesson, problems } = await compile(body);
  expect(problems).toEqual([]);
  return lesson;
}

/** The files of a content folder with one course, whose lessons are `name: text`; null is unwritten. */
export function courseFiles(lessons: Record<string, string | null>) {
  const listed = Object.keys(lessons).map((fichier) => ({ fichier, titre: 'Essai' }));
  const written = Object.entries(lessons).flatMap(([name, text]) =>
    text ? [[`4e/svt/${name}.md`, text]] : [],
  );
  return {
    'subjects.yaml': '- { id: svt, nom: SVT }',
    '4e/svt/course.yaml': JSON.stringify({
      reference: 'BO',
      chapitres: [{ titre: "L'été", lecons: listed }],
    }),
    ...Object.fromEntries(written),
  };
}

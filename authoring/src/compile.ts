// Lesson files in, checked and typeset lessons out. The parser and typesetters load at the first lesson.
import { setImmediate } from 'node:timers/promises';
import { readText } from './files/readText';
import { attempt, formatPath, reportTo } from './problems';
import type { Compilation, CompileResult, Problem } from './types';

export async function inspectLesson(file: string): Promise<Compilation> {
  const { readLesson } = await import('./lesson/readLesson');
  const problems: Problem[] = [];
  const source = await attempt(reportTo(problems, file), 1, () => readText(file));
  return source === null
    ? { file, lesson: null, problems, warnings: [], sectionLines: {} }
    : readLesson(file, source);
}

/** `lesson` is null when there is any problem. */
export async function compileLesson(file: string): Promise<CompileResult> {
  const { lesson, problems } = await inspectLesson(file);
  return { file, lesson: problems.length ? null : lesson, problems };
}

export const twinIdProblem = (file: string, id: string, otherFile: string): Problem => ({
  file,
  line: 2,
  message: `L’identifiant « ${id} » est déjà celui de ${formatPath(otherFile)} : chaque leçon a le sien.`,
});

/** Results are in the order of `files`. */
export async function compileLessons(
  files: readonly string[],
  onProgress?: (done: number, total: number) => void,
): Promise<CompileResult[]> {
  const results: CompileResult[] = [];
  const owners = new Map<string, string>();
  for (const file of files) {
    const result = await compileLesson(file);
    const id = result.lesson?.id;
    const owner = id && owners.get(id);
    if (id && !owner) owners.set(id, file);
    results.push(id && owner ? { file, lesson: null, problems: [twinIdProblem(file, id, owner)] } : result);
    onProgress?.(results.length, files.length);
    // Lets signals and a server in the same process be answered between lessons.
    await setImmediate();
  }
  return results;
}

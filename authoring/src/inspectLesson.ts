// Reads one lesson file. It is also what a worker process runs, so a bundle needs it as an entry point.
import { readText } from './files/readText';
import { readLesson } from './lesson/readLesson';
import { attempt, reportTo } from './problems';
import type { Compilation, Problem } from './types';

export async function inspectLesson(file: string): Promise<Compilation> {
  const problems: Problem[] = [];
  const source = await attempt(reportTo(problems, file), 1, () => readText(file));
  return source === null
    ? { file, lesson: null, problems, warnings: [], sectionLines: {} }
    : readLesson(file, source);
}

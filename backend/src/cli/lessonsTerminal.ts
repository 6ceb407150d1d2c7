// What the authors' commands share: where their paths point, and how they tell problems.
import path from 'node:path';
import { formatProblem, type Problem } from '@pupitre/authoring';
import { loadEnvironment } from '../config/environment';

/** npm runs a script from the project's root, and keeps in INIT_CWD the folder where it was typed. */
export const typedPath = (typed: string): string => path.resolve(process.env.INIT_CWD ?? '', typed);

export const contentDir = (): string => path.resolve(loadEnvironment().CONTENT_DIR || 'content');

export function tellProblems(problems: Problem[]): void {
  for (const problem of problems) console.error(formatProblem(problem));
  if (problems.length) process.exitCode = 1;
}

// Collects and prints the mistakes found in an author's files.
import path from 'node:path';
import type { Problem } from './types';

export type Report = (line: number, message: string) => void;

/** A mistake that stops one step, told in French to the author. */
export class AuthorError extends Error {
  override name = 'AuthorError';
}

export const reportTo =
  (problems: Problem[], file: string): Report =>
  (line, message) => {
    problems.push({ file, line, message });
  };

/** Runs a step, and turns the author's mistake into a problem at that line. */
export async function attempt<T>(
  report: Report,
  line: number,
  step: () => T | Promise<T>,
): Promise<T | null> {
  try {
    return await step();
  } catch (error) {
    if (!(error instanceof AuthorError)) throw error;
    report(line, error.message);
    return null;
  }
}

export function formatPath(file: string): string {
  const relative = path.relative('', file);
  return relative.startsWith('..') ? file : relative;
}

export const formatProblem = ({ file, line, message }: Problem): string =>
  `${formatPath(file)}:${line}: ${message}`;

/** In reading order, each once. */
export const sortProblems = (problems: Problem[]): Problem[] =>
  [...new Map(problems.map((problem) => [JSON.stringify(problem), problem])).values()].sort(
    (a, b) => a.file.localeCompare(b.file) || a.line - b.line,
  );

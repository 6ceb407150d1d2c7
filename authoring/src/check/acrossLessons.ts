// The checks that compare the lessons being checked with all the others.
import path from 'node:path';
import { twinIdProblem } from '../compile';
import type { Problem } from '../types';
import { longestChoiceBias } from './longestChoice';
import type { SkimmedLesson } from './skim';

export const questionsOf = (lessons: SkimmedLesson[]) => lessons.flatMap(({ questions }) => questions);

export const findTwinIds = (checked: SkimmedLesson[], all: SkimmedLesson[]): Problem[] =>
  checked.flatMap(({ file, id }) => {
    const twin = all.find((other) => other.id === id && other.file !== file);
    return id && twin ? twinIdProblem(file, id, twin.file) : [];
  });

/** A biased course is told on its course.yaml when `asked` covers it, and otherwise on the lessons that add to it. */
export function findBiases(
  checked: SkimmedLesson[],
  all: SkimmedLesson[],
  asked: (file: string) => boolean,
): Problem[] {
  const problems: Problem[] = [];
  for (const dir of new Set(checked.map(({ file }) => path.dirname(file)))) {
    const inCourse = ({ file }: SkimmedLesson) => path.dirname(file) === dir;
    const course = longestChoiceBias(questionsOf(all.filter(inCourse)));
    const courseFile = path.join(dir, 'course.yaml');
    if (course.clear && asked(courseFile)) {
      problems.push({
        file: courseFile,
        line: 1,
        message: `Dans cette matière, ${course.finding}. ${course.advice}`,
      });
    }
    for (const { file, questions } of checked.filter(inCourse)) {
      const lesson = longestChoiceBias(questions);
      const line = questions[0]?.line ?? 1;
      if (lesson.clear)
        problems.push({ file, line, message: `Dans ce quiz, ${lesson.finding}. ${lesson.advice}` });
      else if (course.clear && lesson.aboveChance && !asked(courseFile)) {
        problems.push({
          file,
          line,
          message: `Dans cette matière, ${course.finding}, et ce quiz y contribue. ${lesson.advice}`,
        });
      }
    }
  }
  return problems;
}

// The countdown to the brevet or the bac.
import type { Grade } from '../account/grades';
import type { Exam } from '../schemas';
import { daysBetween, localDay } from './days';

export interface Countdown {
  exam: Exam;
  paper: Exam['papers'][number];
  days: number;
}

/** Counts to the next paper; there is no countdown after the last one, nor in a year with no exam. */
export function examCountdown(exams: readonly Exam[], grade: Grade, now: number): Countdown | null {
  const today = localDay(now);
  const exam = exams.find((candidate) => candidate.grade === grade);
  const paper = exam?.papers.find(({ date }) => date >= today);
  return exam && paper ? { exam, paper, days: daysBetween(today, paper.date) } : null;
}

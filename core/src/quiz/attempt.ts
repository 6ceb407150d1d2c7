// The life of a quiz attempt: its draw, and when it counts as abandoned.
import type { Question, QuizAttempt } from '../schemas';
import { DAY_MS } from '../time/days';
import { QUIZ_SIZE } from './limits';
import { shuffle, type Random } from './random';

export const ABANDON_AFTER_MS = DAY_MS;

export const quizSize = (poolSize: number): number => Math.min(QUIZ_SIZE, poolSize);

export interface QuizDraw {
  questionIds: string[];
  /** For each question, the indexes of its choices in the order shown. */
  choiceOrders: Record<string, number[]>;
}

export const dealChoices = (question: Question, random: Random): number[] =>
  shuffle([...question.choices.keys()], random);

/** Questions that the previous attempt did not ask come first, so a pool twice the quiz's size repeats none. */
export function drawQuiz(
  pool: readonly Question[],
  previousIds: readonly string[],
  random: Random,
): QuizDraw {
  const wasAsked = (question: Question) => Number(previousIds.includes(question.id));
  const unseenFirst = shuffle(pool, random).sort((a, b) => wasAsked(a) - wasAsked(b));
  const drawn = shuffle(unseenFirst.slice(0, quizSize(pool.length)), random);
  return {
    questionIds: drawn.map(({ id }) => id),
    choiceOrders: Object.fromEntries(drawn.map((question) => [question.id, dealChoices(question, random)])),
  };
}

export function attemptState(
  attempt: Pick<QuizAttempt, 'state' | 'lastActivityAt'>,
  now: number,
): QuizAttempt['state'] {
  const idle = now - Date.parse(attempt.lastActivityAt) > ABANDON_AFTER_MS;
  return attempt.state === 'inProgress' && idle ? 'abandoned' : attempt.state;
}

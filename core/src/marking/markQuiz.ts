// Marks questions and whole quizzes.
import type { Answer, Question, QuizAttempt } from '../schemas';
import { markNumber } from './markNumber';

export const isAnswered = (answer: Answer | null | undefined): answer is Answer =>
  (typeof answer === 'string' ? answer.trim() : (answer ?? [])).length > 0;

/** A multiple choice scores only for the exact set. */
export function isRight(question: Question, answer: Answer | null | undefined): boolean {
  if (question.kind === 'numeric')
    return typeof answer === 'string' && markNumber(answer, question.key) === 'right';
  if (!Array.isArray(answer)) return false;
  return (
    answer.every((index) => question.correct.includes(index)) &&
    question.correct.every((index) => answer.includes(index))
  );
}

/** `asked` are the attempt's questions, from the pool version that the pupil saw. */
export function markQuiz(
  asked: readonly Question[],
  answers: QuizAttempt['answers'],
): Pick<QuizAttempt, 'score' | 'total' | 'missed'> {
  const missed = asked.filter((question) => !isRight(question, answers[question.id])).map(({ id }) => id);
  return { score: asked.length - missed.length, total: asked.length, missed };
}

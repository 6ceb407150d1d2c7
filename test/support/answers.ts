// Answers to a quiz, right or not.
import type { Question } from '@pupitre/core';

export const rightAnswer = (question: Question) =>
  question.kind === 'numeric' ? question.key.value : question.correct;

/** Answers the first `count` questions rightly, and leaves the others blank. */
export const rightAnswers = (questions: Question[], count = questions.length) =>
  Object.fromEntries(questions.slice(0, count).map((question) => [question.id, rightAnswer(question)]));

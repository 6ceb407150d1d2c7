// A question as it is put to a pupil, in a quiz or anywhere else.
import type { Answer, Pool, Question } from '@pupitre/core';

export interface AskedQuestion {
  question: Question;
  /** Where it comes from. A pool's id is its lesson's. */
  pool: Pick<Pool, 'id' | 'version' | 'assets' | 'explained'>;
  /** Indexes of its choices in the order shown; their own order when absent. */
  choiceOrder?: number[];
  answer: Answer | null | undefined;
}

export type DrawnQuestion = Pick<AskedQuestion, 'question' | 'pool'>;

// The questions that a pupil has missed, with what happened to each since. The schedule is derived from this,
// so devices agree whatever the order in which the history reaches them.
import { MINUTE_MS } from '../time/days';

export interface QuestionRef {
  lessonId: string;
  questionId: string;
}

/** Minutes since 1970: the latest miss (0 if none is known yet), then each right review after it, in order. */
export type ReviewCard = [missedAt: number, ...rightAt: number[]];

/** Keyed by `lessonId/questionId`. */
export type ReviewDeck = Record<string, ReviewCard>;

// Two months of reviews at ten a day, and about 50 kB of the device's storage.
const MAX_CARDS = 600;

const cardKey = ({ lessonId, questionId }: QuestionRef): string => `${lessonId}/${questionId}`;
const minuteOf = (time: string): number => Math.floor(Date.parse(time) / MINUTE_MS);

export function recordMiss(deck: ReviewDeck, question: QuestionRef, time: string): void {
  const [known, ...rights] = deck[cardKey(question)] ?? [0];
  const missedAt = Math.max(known, minuteOf(time));
  deck[cardKey(question)] = [missedAt, ...rights.filter((at) => at > missedAt)];
}

export function recordReview(deck: ReviewDeck, question: QuestionRef, right: boolean, time: string): void {
  if (!right) return recordMiss(deck, question, time);
  const [missedAt, ...rights] = deck[cardKey(question)] ?? [0];
  const later = [...new Set([...rights, minuteOf(time)])].filter((at) => at > missedAt);
  deck[cardKey(question)] = [missedAt, ...later.sort((a, b) => a - b)];
}

/** Keeps the cards touched most recently. */
export function trimDeck(deck: ReviewDeck): ReviewDeck {
  const cards = Object.entries(deck);
  if (cards.length <= MAX_CARDS) return deck;
  cards.sort(([keyA, a], [keyB, b]) => Math.max(...b) - Math.max(...a) || (keyA < keyB ? -1 : 1));
  return Object.fromEntries(cards.slice(0, MAX_CARDS));
}

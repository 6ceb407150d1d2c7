// When each missed question comes back, and how many a day may.
import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import type { StudySummary } from '../progress/summary';
import { addDays, localDay, MINUTE_MS } from '../time/days';
import type { QuestionRef, ReviewCard, ReviewDeck } from './reviewDeck';
import { alternateBy } from './takeTurns';

export const REVIEWS_A_DAY = 10;
/** A question that could wait this long is mastered, and leaves the deck until it is missed again. */
const MASTERED_DAYS = 30;

// With no fuzz every device finds the same day, and with no short term that day is never the same one.
const scheduler = fsrs({ enable_fuzz: false, enable_short_term: false });

/** Null once the question is mastered. */
export function dueDay([missedAt, ...rightAt]: ReviewCard): string | null {
  if (missedAt === 0) return null;
  let day = localDay(missedAt * MINUTE_MS);
  let { card } = scheduler.next(createEmptyCard(day), day, Rating.Again);
  for (const minute of rightAt) {
    const reviewedOn = localDay(minute * MINUTE_MS);
    // Two devices may each have asked it on the same day.
    if (reviewedOn === day) continue;
    day = reviewedOn;
    card = scheduler.next(card, day, Rating.Good).card;
  }
  return card.scheduled_days < MASTERED_DAYS ? addDays(day, card.scheduled_days) : null;
}

// Replaying FSRS for a full deck is slow. A card is replaced, never mutated, so its identity is a valid cache key.
const dueDayCache = new WeakMap<ReviewCard, string | null>();

function getCachedDueDay(card: ReviewCard): string | null {
  if (!dueDayCache.has(card)) dueDayCache.set(card, dueDay(card));
  return dueDayCache.get(card) ?? null;
}

/** Lessons take turns, starting with the one that has waited longest. */
export function dueQuestions(deck: ReviewDeck, now: number): QuestionRef[] {
  const today = localDay(now);
  const oldestFirst = Object.entries(deck)
    .flatMap(([key, card]) => {
      const day = getCachedDueDay(card);
      return day && day <= today ? `${day}/${key}` : [];
    })
    .sort()
    .map((entry) => {
      const [, lessonId = '', questionId = ''] = entry.split('/');
      return { lessonId, questionId };
    });
  return alternateBy(oldestFirst, ({ lessonId }) => lessonId);
}

export const reviewedToday = (summary: StudySummary, now: number): number =>
  summary.days[localDay(now)]?.reviewed ?? 0;

export const reviewsLeft = (summary: StudySummary, now: number): number =>
  Math.max(0, REVIEWS_A_DAY - reviewedToday(summary, now));

// How regularly a pupil works: the streak, this week's days, and the quiz average week by week.
import type { StudySummary } from '../progress/summary';
import { addDays, localDay } from '../time/days';

export const TREND_WEEKS = 6;

const mondayOf = (day: string): string => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
const weekFrom = (monday: string): string[] => Array.from({ length: 7 }, (_, at) => addDays(monday, at));

/** Days in a row on which something was finished. Today does not break it before it is over. */
export function streak({ days }: StudySummary, now: number): number {
  const today = localDay(now);
  const last = days[today] ? today : addDays(today, -1);
  let length = 0;
  while (days[addDays(last, -length)]) length += 1;
  return length;
}

export interface WeekDay {
  day: string;
  worked: boolean;
  isToday: boolean;
}

/** From Monday to Sunday. */
export function thisWeek({ days }: StudySummary, now: number): WeekDay[] {
  const today = localDay(now);
  return weekFrom(mondayOf(today)).map((day) => ({ day, worked: day in days, isToday: day === today }));
}

export interface ScoreTrend {
  /** Oldest first. A week with no quiz has no average. */
  weeks: { monday: string; averagePct: number | null }[];
  /** Points gained between the last two weeks that have an average, as they are shown. */
  change: number | null;
}

export function scoreTrend({ days }: StudySummary, now: number): ScoreTrend {
  const weeks = Array.from({ length: TREND_WEEKS }, (_, at) => {
    const monday = addDays(mondayOf(localDay(now)), 7 * (at + 1 - TREND_WEEKS));
    const worked = weekFrom(monday).flatMap((day) => days[day] ?? []);
    const count = worked.reduce((sum, { quizCount }) => sum + quizCount, 0);
    const total = worked.reduce((sum, { pctSum }) => sum + pctSum, 0);
    return { monday, averagePct: count ? Math.round(total / count) : null };
  });
  const [last, before] = weeks.flatMap(({ averagePct }) => averagePct ?? []).reverse();
  return { weeks, change: last === undefined || before === undefined ? null : last - before };
}

// Calendar days, written YYYY-MM-DD, in the time zone where the code runs.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const utcDay = (time: number): string => new Date(time).toISOString().slice(0, 10);

export function localDay(time: number | string): string {
  const date = new Date(time);
  return utcDay(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

export const addDays = (day: string, count: number): string => utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** A device with a fast clock must not outrank every later event. */
export const capAtArrival = (time: string, arrival: number): string =>
  new Date(Math.min(Date.parse(time), arrival)).toISOString();

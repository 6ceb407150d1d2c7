// Makes room on a timeline: rows as near their dates as they can be, and lanes for periods.
import { sum } from '../drawing/plane';

interface Row {
  /** Where the row's top would be if it were alone. */
  wanted: number;
  height: number;
}

/** Pushes rows that would overlap apart, evenly and in order, without leaving 0 to `room`. */
export function stackRows<T extends Row>(rows: T[], room: number): (T & { top: number })[] {
  const heightOf = (members: T[]) => sum(members.map(({ height }) => height));
  const topOf = (members: T[]) => {
    const mean =
      sum(members.map(({ wanted }, index) => wanted - heightOf(members.slice(0, index)))) / members.length;
    return Math.max(0, Math.min(mean, room - heightOf(members)));
  };
  const packs: T[][] = [];
  for (const row of rows) {
    let pack = [row];
    for (let last = packs.at(-1); last && topOf(last) + heightOf(last) > topOf(pack); last = packs.at(-1)) {
      pack = [...last, ...pack];
      packs.pop();
    }
    packs.push(pack);
  }
  return packs.flatMap((pack) =>
    pack.map((row, index) => ({ ...row, top: topOf(pack) + heightOf(pack.slice(0, index)) })),
  );
}

/** Puts each period in the first lane that is free. Periods that overlap by `slack` or less share one. */
export function assignLanes<T extends { from: number; to: number }>(
  periods: T[],
  slack: number,
): (T & { lane: number })[] {
  const ends: number[] = [];
  return periods
    .toSorted((a, b) => a.from - b.from || b.to - a.to)
    .map((period) => {
      const free = ends.findIndex((end) => end <= period.from + slack && end < period.to);
      const lane = free < 0 ? ends.length : free;
      ends[lane] = period.to;
      return { ...period, lane };
    });
}

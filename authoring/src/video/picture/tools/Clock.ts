// The time of the frame being painted. It learns from the painters when the picture will next change.
export class Clock {
  nextChange = Infinity;

  constructor(readonly now: number) {}

  reached(time: number): boolean {
    if (time > this.now) this.nextChange = Math.min(this.nextChange, time);
    return time <= this.now;
  }

  /** From 0 to 1, at a steady pace. */
  linear(start: number, seconds: number): number {
    if (!this.reached(start)) return 0;
    if (this.now >= start + seconds) return 1;
    this.nextChange = this.now;
    return (this.now - start) / seconds;
  }

  /** From 0 to 1, slowing as it lands. */
  ease(start: number, seconds = 0.36): number {
    return 1 - (1 - this.linear(start, seconds)) ** 3;
  }

  /** The whole periods gone by since `start`. */
  ticks(start: number, period = 1): number {
    const count = Math.floor((this.now - start) / period);
    this.nextChange = Math.min(this.nextChange, start + (count + 1) * period);
    return count;
  }
}

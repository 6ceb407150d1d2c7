// Moves a scene's cards from one shot to the next.
import type { Beat } from '../types';
import type { Actor, Shot, Spot } from './layOutScene';
import { at, type Brush, mix, sum } from './tools/brush';
import { arrivals } from './tools/cues';

const RISE = 28;
const CLOSE_UP_DELAY = 2.6;

const between = (from: Spot, to: Spot, share: number): Spot => ({
  x: mix(from.x, to.x, share),
  y: mix(from.y, to.y, share),
  scale: mix(from.scale, to.scale, share),
});
const shotsOf = (shots: Shot[], step: number) => shots.filter(({ actor }) => actor.step === step);
const readingTime = (shots: Shot[]) => sum(shots.map(({ actor }) => actor.readingSeconds));

export const stepReadingSeconds = (shots: Shot[], step: number): number => readingTime(shotsOf(shots, step));

/** Cards that stay together arrive with their words. Cards that replace one another share the time. */
function shareBeat(shots: Shot[], beat: Beat): [Actor, Beat][] {
  const allStay = shots.every(({ actor }) => shots.at(-1)?.spots.get(actor)?.scale === 1);
  const heard = arrivals(
    beat,
    shots.map(({ actor }) => actor.words),
  );
  const turn = (index: number) =>
    mix(beat.start, beat.end, readingTime(shots.slice(0, index)) / readingTime(shots));
  const startOf = (index: number) => (allStay ? (heard[index] ?? beat.end) : turn(index));
  return shots.map(({ actor }, index) => [
    actor,
    { ...beat, start: startOf(index), end: startOf(index + 1) },
  ]);
}

/** The painter says how far, from 0 to 1, the stage has taken the title's place. */
export function stagePainter(shots: Shot[], stepBeats: Beat[]): (brush: Brush) => number {
  const beats = new Map(stepBeats.flatMap((beat, step) => shareBeat(shotsOf(shots, step), beat)));
  const startOf = ({ actor }: Shot) => beats.get(actor)?.start ?? Infinity;

  const cameraMoves = (shot: Shot) =>
    shot.closeUps.map((_, move, { length }) =>
      mix(startOf(shot) + CLOSE_UP_DELAY, beats.get(shot.actor)?.end ?? Infinity, move / length),
    );

  function paintActor(brush: Brush, actor: Actor, { x, y, scale }: Spot, opacity: number) {
    const beat = beats.get(actor);
    if (!beat) return;
    at(
      brush.ctx,
      x,
      y,
      () => {
        brush.ctx.scale(scale, scale);
        actor.piece.paint(brush, beat, actor.width);
      },
      opacity,
    );
  }

  return (brush) => {
    const { clock } = brush;
    const index = shots.findLastIndex((candidate) => clock.reached(startOf(candidate)));
    const [before, shot] = [shots[index - 1], shots[index]];
    if (!shot) return 0;
    const moved = clock.ease(startOf(shot));
    for (const [actor, rest] of before?.spots ?? []) {
      const [from, to] = [before?.closeUps.at(-1) ?? rest, shot.spots.get(actor)];
      paintActor(
        brush,
        actor,
        between(from, to ?? { ...from, y: from.y - RISE }, moved),
        to ? 1 : 1 - moved * 1.5,
      );
    }
    const arrived = clock.ease(startOf(shot) + (before ? 0.12 : 0), 0.28);
    const moves = cameraMoves(shot).map((time) => clock.ease(time, 0.48));
    const spot = shot.spots.get(shot.actor);
    if (spot) {
      const rising = { ...spot, y: spot.y + RISE * (1 - arrived) };
      paintActor(
        brush,
        shot.actor,
        shot.closeUps.reduce((from, to, move) => between(from, to, moves[move] ?? 0), rising),
        arrived,
      );
    }
    return Math.max(moves[0] ?? 0, before?.closeUps.length ? 1 - moved : 0);
  };
}

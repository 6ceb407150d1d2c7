// Deals and marks exercise items.
import { shuffle, type Random } from '../quiz/random';
import type { ExerciseItem, ExerciseResult } from '../schemas';
import { markWord } from './markWord';

/** What belongs in each place: the steps in order, the right column of the pairs, or each blank's first answer. */
export function exerciseSolution(item: ExerciseItem): string[] {
  if (item.kind === 'order') return item.steps;
  return item.kind === 'match'
    ? item.pairs.map(([, right]) => right)
    : item.blanks.map(({ accepted }) => accepted[0] ?? '');
}

/** Indexes into `labels`, shuffled so that they never read as the solution. */
export function dealTiles(labels: readonly string[], random: Random): number[] {
  const order = shuffle([...labels.keys()], random);
  const solved = order.every((index, place) => labels[index] === labels[place]);
  return solved ? [...order.slice(1), ...order.slice(0, 1)] : order;
}

/** Whether each place is right. Tiles are compared by label, so twins are interchangeable. */
export function markExercise(item: ExerciseItem, given: readonly (string | null | undefined)[]): boolean[] {
  if (item.kind === 'blank')
    return item.blanks.map((key, place) => markWord(given[place] ?? '', key) === 'right');
  return exerciseSolution(item).map((label, place) => given[place] === label);
}

export interface FirstTry {
  kind: ExerciseItem['kind'];
  right: boolean;
}

/** A run stores one result a kind. */
export function tallyRun(
  tries: readonly FirstTry[],
): Pick<ExerciseResult, 'kind' | 'correctItems' | 'totalItems'>[] {
  return [...new Set(tries.map(({ kind }) => kind))].map((kind) => {
    const ofKind = tries.filter((item) => item.kind === kind);
    return { kind, correctItems: ofKind.filter(({ right }) => right).length, totalItems: ofKind.length };
  });
}

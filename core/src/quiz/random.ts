// Shuffling, with the source of chance handed in.

/** Returns a number in [0, 1), like Math.random. */
export type Random = () => number;

export function shuffle<T>(items: readonly T[], random: Random): T[] {
  const left = [...items];
  return items.flatMap(() => left.splice(Math.floor(random() * left.length), 1));
}

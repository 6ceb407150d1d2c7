// Mixes groups fairly.

/** The first of each group, then the second of each, and so on. */
export const takeTurns = <T>(groups: readonly (readonly T[])[]): T[] =>
  groups
    .flatMap((group) => group.map((item, turn) => ({ item, turn })))
    .sort((a, b) => a.turn - b.turn)
    .map(({ item }) => item);

/** Makes items that share a key take turns with the others. */
export const alternateBy = <T>(items: readonly T[], keyOf: (item: T) => string): T[] =>
  takeTurns([...new Set(items.map(keyOf))].map((key) => items.filter((item) => keyOf(item) === key)));

// A mistake in a figure, told in French to its author.
export type KeyPath = (string | number)[];

export class FigureError extends Error {
  override name = 'FigureError';

  /** `path` holds the keys and list indexes that lead to the mistake in the figure's YAML. */
  constructor(
    message: string,
    readonly path: KeyPath = [],
  ) {
    super(message);
  }
}

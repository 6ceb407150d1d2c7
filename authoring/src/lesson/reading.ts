// What the readers of one lesson's parts share.

import type { Nodes, RootContent } from 'mdast';
import type { Report } from '../problems';

export interface Reading {
  file: string;
  sourceOf: (node: Nodes) => string;
  report: Report;
  /** For what only a strict check refuses. */
  warn: Report;
  /** The formulas met so far, with the line of each. */
  formulas: Map<string, number>;
  /** The id of each figure that could be drawn. */
  figureIds: Map<Nodes, string>;
  /** What `::voir` can show again, by id. */
  targets: Map<string, RootContent>;
}

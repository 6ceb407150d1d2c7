// The standard symbols of electrical components, drawn in the middle of a wire.
import { readPoints } from '../drawing/lines';
import {
  arcPoints,
  between,
  boundsOf,
  heading,
  move,
  QUARTER_TURN,
  type Point,
  type Segment,
} from '../drawing/plane';
import type { Sheet } from '../drawing/Sheet';
import { strokeAll } from '../drawing/strokes';
import { circle, group } from '../drawing/svg';
import { measure } from '../drawing/text';

export const SYMBOL_NAMES = [
  'pile',
  'generateur',
  'lampe',
  'resistance',
  'interrupteur-ouvert',
  'interrupteur-ferme',
  'moteur',
  'amperemetre',
  'voltmetre',
  'diode',
  'del',
  'condensateur',
] as const;
type SymbolName = (typeof SYMBOL_NAMES)[number];

interface CircuitSymbol {
  /** Half the length that the symbol takes out of the wire. */
  reach: number;
  /** Lines as "x,y x,y", along the wire then across it. */
  lines?: string[];
  ringed?: boolean;
  letter?: string;
  poles?: boolean;
  studs?: boolean;
}

export const SYMBOL_RADIUS = 12;
const ring = { reach: SYMBOL_RADIUS, ringed: true };
const DIODE = ['-7,-8 7,0 -7,8 -7,-8', '7,-8 7,8'];
const SYMBOLS: Record<SymbolName, CircuitSymbol> = {
  pile: { reach: 3.5, lines: ['-3.5,-13 -3.5,13', '3,-6 3,6 4.5,6 4.5,-6 3,-6'], poles: true },
  generateur: { ...ring, letter: 'G', poles: true },
  lampe: { ...ring, lines: ['-8.4,-8.4 8.4,8.4', '-8.4,8.4 8.4,-8.4'] },
  resistance: { reach: 17, lines: ['-17,-7 17,-7 17,7 -17,7 -17,-7'] },
  'interrupteur-ouvert': { reach: 12, lines: ['-12,0 9,-12'], studs: true },
  'interrupteur-ferme': { reach: 12, lines: ['-12,0 12,0'], studs: true },
  moteur: { ...ring, letter: 'M' },
  amperemetre: { ...ring, letter: 'A' },
  voltmetre: { ...ring, letter: 'V' },
  diode: { reach: 0, lines: DIODE },
  del: { reach: 0, lines: [...DIODE, '-2,-10 3,-16 0,-15.5', '4,-11 9,-17 6,-16.5'] },
  condensateur: { reach: 3.5, lines: ['-3.5,-12 -3.5,12', '3.5,-12 3.5,12'] },
};

export function drawComponent(sheet: Sheet, [from, to]: Segment, name: SymbolName, color: string): void {
  const { reach, lines = [], ringed, letter, poles, studs } = SYMBOLS[name];
  const [center, angle] = [between(from, to), heading(from, to)];
  // Levers and signs stay above a wire, whichever way it runs.
  const across = angle + (Math.cos(angle) < -1e-6 ? -QUARTER_TURN : QUARTER_TURN);
  const place = ([x, y]: Point) => move(move(center, angle, x), across, y);
  const ends: Segment = [place([-reach, 0]), place([reach, 0])];
  const shapes = lines.map((line) => readPoints(line).map(place));
  if (ringed) shapes.push(arcPoints(center, [reach, reach], 0, 2 * Math.PI));
  const dots = studs ? ends.map((end) => circle(end, 2.6, { fill: color })) : [];
  sheet.line([from, ends[0]], { color });
  sheet.solid(group([strokeAll(shapes, { color }), ...dots]), boundsOf(shapes.flat()));
  sheet.line([ends[1], to], { color });
  if (letter) sheet.write(measure(letter, { bold: true }), center);
  if (poles) {
    sheet.write(measure('+'), place([-reach - 8, -10]));
    sheet.write(measure('−'), place([reach + 8, -10]));
  }
}

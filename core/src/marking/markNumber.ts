// Marks a typed number against its key, exactly: no float and no epsilon.
import type { NumberKey } from '../schemas';
import { readNumber, tidyNumber, type TypedNumber } from './readNumber';

export type NumberMark = 'right' | 'wrong' | 'unreadable';

/** One spelling for `m·s⁻¹`, `m.s-1` and `m/s`, or for `an` and `ans`. Case counts: mW is not MW. */
const tidyUnit = (unit: string): string =>
  tidyNumber(unit.replace(/º/g, '°'))
    .replace(/\^/g, '')
    .replace(/ ?\/ ?(\p{L}+)(\d?)/gu, (_, name: string, power: string) => `${name}-${power || 1}`)
    .replace(/[ .·⋅]/g, '')
    .replace(/^(an|\p{L}{3,})s$/u, '$1')
    .replace(/^euro$/, '€')
    .replace(/^degré$/, '°')
    .replace(/^([mcdh]?)l$/, '$1L');

function readWithUnit(typed: string, unit: string | undefined): TypedNumber | null {
  const bare = readNumber(typed);
  if (bare || !unit) return bare;
  const wanted = tidyUnit(unit);
  for (const digits of typed.matchAll(/[\d⁰¹²³⁴-⁹]+/g)) {
    const end = digits.index + digits[0].length;
    const number = readNumber(typed.slice(0, end));
    if (number && tidyUnit(typed.slice(end)) === wanted) return number;
  }
  return null;
}

export function markNumber(typed: string, key: NumberKey): NumberMark {
  const expected = readNumber(key.value);
  const tolerance = readNumber(key.tolerance ?? '0');
  if (!expected || !tolerance) throw new RangeError(`Unreadable answer key: ${JSON.stringify(key)}`);
  const answer = readWithUnit(typed, key.unit);
  if (!answer) return 'unreadable';
  if (key.form && answer.form !== key.form && answer.form !== 'integer') return 'wrong';
  return answer.value.sub(expected.value).abs().lte(tolerance.value) ? 'right' : 'wrong';
}

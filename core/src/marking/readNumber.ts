// Reads a number as French pupils type it, into an exact fraction.
import Fraction from 'fraction.js';
import { MAX_ANSWER_LENGTH } from '../quiz/limits';

export interface TypedNumber {
  value: Fraction;
  /** `fraction` is one in lowest terms; `quotient` is any other division. */
  form: 'integer' | 'decimal' | 'scientific' | 'fraction' | 'quotient';
}

const MAX_EXPONENT = 99;
// Spaces are allowed only where they group digits by three, on either side of the decimal mark.
const DECIMAL = /^([+-]?) ?(\d{1,3}(?: \d{3})+|\d*)(?:[.,]((?:\d{3} )+\d{1,3}|\d*))?$/;
const POWER = /^(?:(.+?) ?(?:e|[x×*·⋅.] ?10 ?\^)|([+-]?) ?10 ?\^) ?(?:([+-]? ?\d+)|\(([+-]?\d+)\))$/i;

/** Superscripts become `^n`; every kind of dash and space becomes the plain one. */
export const tidyNumber = (typed: string): string =>
  typed
    .replace(/\^?([⁺⁻]?[⁰¹²³⁴-⁹]+)/g, '^$1')
    .normalize('NFKC')
    .replace(/[−‐-―]/g, '-')
    .replace(/[⁄÷]/g, '/')
    .replace(/\s+/g, ' ')
    .trim();

function readDecimal(text: string): TypedNumber | null {
  const [, sign, whole = '', decimals = ''] = DECIMAL.exec(text) ?? [];
  const [digits, places] = [(whole + decimals).replace(/ /g, ''), decimals.replace(/ /g, '').length];
  if (!digits) return null;
  const value = new Fraction(BigInt(digits), BigInt(`1${'0'.repeat(places)}`));
  return { value: sign === '-' ? value.neg() : value, form: places ? 'decimal' : 'integer' };
}

function readPower(text: string): TypedNumber | null {
  const match = POWER.exec(text);
  if (!match) return null;
  const mantissa = readDecimal(match[1] ?? `${match[2] ?? ''}1`);
  const exponent = Number((match[3] ?? match[4] ?? '').replace(' ', ''));
  if (!mantissa || Math.abs(exponent) > MAX_EXPONENT) return null;
  return { value: mantissa.value.mul(new Fraction(10).pow(exponent)), form: 'scientific' };
}

function readQuotient(text: string): TypedNumber | null {
  const terms = text.split('/').map((term) => readDecimal(term.trim()));
  const [top, bottom] = terms;
  if (terms.length !== 2 || !top || !bottom || bottom.value.equals(0)) return null;
  const value = top.value.div(bottom.value);
  const lowest = top.form === 'integer' && bottom.form === 'integer' && value.d === bottom.value.n;
  return { value, form: lowest ? 'fraction' : 'quotient' };
}

export function readNumber(typed: string): TypedNumber | null {
  // Normalising would turn "1½" into "11/2".
  if (typed.length > MAX_ANSWER_LENGTH || /\d\s*[¼-¾⅐-⅞]|[¼-¾⅐-⅞]\s*\d/.test(typed)) return null;
  const text = tidyNumber(typed);
  return readDecimal(text) ?? readPower(text) ?? readQuotient(text);
}

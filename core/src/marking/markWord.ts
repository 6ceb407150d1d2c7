// Marks what a pupil typed in a blank.
import type { WordKey } from '../schemas';
import { markNumber } from './markNumber';
import { readNumber } from './readNumber';

const LIGATURES: Record<string, string> = { œ: 'oe', Œ: 'Oe', æ: 'ae', Æ: 'Ae' };

/** Removes what never matters: styles of apostrophe and dash, ligatures, extra spaces, composition. */
const tidyWords = (text: string): string =>
  text
    .replace(/[’‘ʼ´`′]/g, "'")
    .normalize('NFKC')
    .replace(/[−‐-―]/g, '-')
    .replace(/[œŒæÆ]/g, (ligature) => LIGATURES[ligature] ?? ligature)
    .replace(/([OA])E/g, '$1e')
    .replace(/\s+/g, ' ')
    .replace(/ ?(['-]) ?/g, '$1')
    .trim();

/** Also removes case, accents, and hyphens between words. */
export const foldWords = (text: string): string =>
  tidyWords(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/(\p{L})\p{M}+/gu, '$1')
    .replace(/(\p{L})-(?=\p{L})/gu, '$1 ');

function comparable(text: string, strict: WordKey['strict']): string {
  if (strict === 'case') return tidyWords(text);
  return strict === 'accents' ? tidyWords(text).toLowerCase() : foldWords(text);
}

/** A key with a leading zero, such as the byte `00001100`, is a digit string: every digit is significant. */
const isNumericKey = (accepted: string): boolean => !/^0\d/.test(accepted) && readNumber(accepted) !== null;

export function markWord(typed: string, key: WordKey): 'right' | 'wrong' {
  const matches = (accepted: string) =>
    isNumericKey(accepted)
      ? markNumber(typed, { value: accepted }) === 'right'
      : comparable(typed, key.strict) === comparable(accepted, key.strict);
  return key.accepted.some(matches) ? 'right' : 'wrong';
}

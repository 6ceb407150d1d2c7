// Finds the moment when the voice says what is on screen.
import { plainText } from '@pupitre/core';
import type { Beat } from '../../types';

const STEM_LENGTH = 6;
const LONGEST_WAIT_SECONDS = 1.6;

const fold = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Listens for the start of the text's longest word, so that "soustrais" is heard in "soustraire". */
export function timeSaid({ captions }: Beat, richText: string, after = 0): number | undefined {
  const [longest] = (fold(plainText(richText)).match(/[a-z\d]{3,}/g) ?? []).sort(
    (a, b) => b.length - a.length,
  );
  if (!longest) return undefined;
  const stem = new RegExp(`\\b${longest.slice(0, STEM_LENGTH)}`, 'g');
  return captions
    .flatMap(({ start, end, text }) =>
      [...fold(text).matchAll(stem)].map(({ index }) => start + ((end - start) * index) / text.length),
    )
    .find((time) => time >= after);
}

/** When each of several texts arrives: as it is said if all are, in order, and at a steady pace otherwise. */
export function arrivals(beat: Beat, texts: string[]): number[] {
  const { start, end } = beat;
  const heard = [start];
  for (const text of texts.slice(1)) heard.push(timeSaid(beat, text, Math.max(...heard) + 0.3) ?? Infinity);
  if (Math.max(...heard) < end - 1.5) return heard;
  const wait = Math.min(LONGEST_WAIT_SECONDS, (end - start) / 2 / texts.length);
  return texts.map((_, index) => start + index * wait);
}

// Lengths of time, as lessons show them.
const WORDS_A_MINUTE = 150;

export const wholeMinutes = (seconds: number): number => Math.max(1, Math.round(seconds / 60));

export const readingMinutes = (words: number): number => wholeMinutes((60 * words) / WORDS_A_MINUTE);

export const clockTime = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

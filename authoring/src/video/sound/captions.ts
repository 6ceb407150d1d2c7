// Cuts narration into sentences, and sentences into captions.
import type { Caption } from '@pupitre/core';

/** Two lines on a phone. */
const CAPTION_LENGTH = 80;

const SENTENCE_END = /(?<=[.!?…](?:\s?»)?)\s+(?=[\p{Lu}\d«])/u;
/** "M. Jourdain" goes on, but "le point M." ends a sentence. */
const UNFINISHED =
  /(?:\b(?:av|apr?)|(?<!(?:point|en|et|note|masse|molaire|matrice) )\bM|\b[A-Z]\.-[ABD-Z])\.$/;
const LINK_WORD = /^(?:et|ou|mais|donc|car|puis|que|qui|quand|dont|où|si|pour|parce|avec|dans|sans|comme)\s/;

export function splitSentences(narration: string): string[] {
  const sentences: string[] = [];
  for (const part of narration
    .replace(/\s*\n\s*/g, ' ')
    .trim()
    .split(SENTENCE_END)) {
    sentences.push(UNFINISHED.test(sentences.at(-1) ?? '') ? `${sentences.pop()} ${part}` : part);
  }
  return sentences.filter((sentence) => /[\p{L}\d]/u.test(sentence));
}

/** Cuts near the middle, where a reader would breathe. */
function shorten(text: string): string[] {
  if (text.length <= CAPTION_LENGTH) return [text];
  const cost = (at: number) => {
    const breath = /[,;:]/.test(text.charAt(at - 1)) ? 0.3 : LINK_WORD.test(text.slice(at + 1)) ? 0.15 : 0;
    return Math.abs(at / text.length - 0.5) - breath;
  };
  const [cut] = [...text.matchAll(/ /g)].map(({ index }) => index).sort((a, b) => cost(a) - cost(b));
  return cut === undefined ? [text] : [text.slice(0, cut), text.slice(cut + 1)].flatMap(shorten);
}

export function captionSentence(sentence: string, start: number, end: number): Caption[] {
  const timeAt = (letters: number) =>
    Math.round((start + ((end - start) * letters) / (sentence.length + 1)) * 100) / 100;
  let said = 0;
  return shorten(sentence).map((text) => {
    const from = said;
    said += text.length + 1;
    return { start: timeAt(from), end: timeAt(said), text };
  });
}

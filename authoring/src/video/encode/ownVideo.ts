// Prepares an author's own MP4 and WebVTT captions for streaming.
import { readFile } from 'node:fs/promises';
import { parse } from '@plussub/srt-vtt-parser';
import type { Caption } from '@pupitre/core';
import { convert } from 'html-to-text';
import { writeMp4 } from './encode';

export function readCaptions(webVtt: string): Caption[] {
  return parse(webVtt).entries.map(({ from, to, text }) => ({
    start: from / 1000,
    end: to / 1000,
    text: convert(text, { wordwrap: false }),
  }));
}

export async function copyOwnVideo(
  videoFile: string,
  captionsFile: string | null,
  file: string,
): Promise<Caption[]> {
  await writeMp4(['-f', 'mp4', '-i', videoFile, '-c', 'copy', '-map_metadata', '-1'], file);
  return captionsFile ? readCaptions(new TextDecoder().decode(await readFile(captionsFile))) : [];
}

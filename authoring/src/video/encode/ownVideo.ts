// Prepares an author's own MP4 and WebVTT captions for streaming.
import { readFile } from 'node:fs/promises';
import type { Caption } from '@pupitre/core';
import { convert } from 'html-to-text';
import { parseText } from 'media-captions';
import { writeMp4 } from './encode';

export async function readCaptions(webVtt: string): Promise<Caption[]> {
  const { cues } = await parseText(webVtt);
  return cues.map(({ startTime, endTime, text }) => ({
    start: startTime,
    end: endTime,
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

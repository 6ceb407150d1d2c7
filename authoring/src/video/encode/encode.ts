// Encodes a film with ffmpeg. Only frames that change are painted and sent; ffmpeg repeats them at a constant rate.
import { writeFile } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { execa } from 'execa';
import type { Film } from '../picture/film';
import { FRAME } from '../picture/tools/brush';
import { Yuv } from './Yuv';

/** Divides a screen's 60 Hz evenly. Even a repeated frame costs the encoder 2 ms. */
const FPS = 20;
const TIMEOUT_MS = 30 * 60_000;
const words = (options: string) => options.split(/\s+/);

// Nine frames in ten are repeats, so whatever runs on every frame is off: look-ahead, deblocking, sub-pixel motion.
const PICTURE = words(`-vf fps=${FPS} -c:v libx264 -threads 1 -preset ultrafast -qp 27 -g ${FPS * 15}
  -x264-params cabac=1:8x8dct=1:partitions=i8x8,i4x4:dct-decimate=0:chroma-qp-offset=-4
  -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv`);
const SOUND = words('-c:a aac -aac_coder fast -aac_pns 0 -q:a 0.5');

// IVF is the simplest container that gives each raw frame its time.
function streamHeader(): Buffer {
  const header = Buffer.alloc(32);
  header.write('DKIF\0\0\x20\0I420', 'latin1');
  header.writeUInt16LE(FRAME.width, 12);
  header.writeUInt16LE(FRAME.height, 14);
  header.writeUInt32LE(FPS, 16);
  header.writeUInt32LE(1, 20);
  return header;
}

function frameHeader(frame: number, bytes: number): Buffer {
  const header = Buffer.alloc(12);
  header.writeUInt32LE(bytes, 0);
  header.writeUInt32LE(frame, 4);
  return header;
}

/** Every picture is the same buffer, rewritten: a new one for each frame would keep the garbage collector busy. */
function* frames(film: Film, onProgress?: (share: number) => void): Generator<Buffer> {
  const last = Math.ceil(film.seconds * FPS);
  const yuv = new Yuv(FRAME.width, FRAME.height);
  const packet = (frame: number) => [frameHeader(frame, yuv.planes.length), yuv.planes];
  yield streamHeader();
  for (let frame = 0; frame < last;) {
    const nextChange = film.paint(frame / FPS);
    if (yuv.update(film.canvas.data())) yield* packet(frame);
    frame = Math.min(last, Math.max(frame + 1, Math.ceil(nextChange * FPS)));
    onProgress?.(frame / last);
  }
  yield* packet(last);
}

async function feed(pipe: Writable, chunks: Iterable<Buffer>): Promise<void> {
  try {
    for (const chunk of chunks) {
      // A write fails only when ffmpeg has stopped, and its own error then says why.
      if (await new Promise((written) => pipe.write(chunk, written))) return;
    }
  } finally {
    pipe.end();
  }
}

/** Writes an MP4 whose index comes first, so that it plays and seeks while it downloads. */
export async function writeMp4(args: string[], file: string, input: Iterable<Buffer> = []): Promise<void> {
  const ffmpeg = execa({
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  })`ffmpeg -v error -nostdin -y ${args} -movflags +faststart -f mp4 ${file}`;
  await Promise.all([ffmpeg, feed(ffmpeg.stdin, input)]);
}

export async function encodeFilm(
  film: Film,
  file: string,
  onProgress?: (share: number) => void,
): Promise<void> {
  const soundFile = `${file}.pcm`;
  await writeFile(soundFile, film.sound.samples);
  const inputs = words(`-filter_threads 1 -f ivf -i pipe:0 -f s16le -ac 1 -ar ${film.sound.rate} -i`);
  // A fresh picture at each scene wipes the traces that a fade leaves.
  const keyFrames = [
    '-force_key_frames',
    [0, ...film.scenes.map(({ start }) => (start + 1 / FPS).toFixed(2))].join(),
  ];
  await writeMp4([...inputs, soundFile, ...PICTURE, ...keyFrames, ...SOUND], file, frames(film, onProgress));
}

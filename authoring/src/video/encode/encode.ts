// Encodes a film with ffmpeg. Only frames that change are painted and sent; ffmpeg repeats them at a constant rate.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { execa } from 'execa';
import type { Film } from '../picture/film';
import { FRAME } from '../picture/tools/brush';
import { Yuv } from './Yuv';

const FPS = 25;
const words = (options: string) => options.split(/\s+/);

// A fixed quantiser needs no look-ahead, and nine frames in ten are repeats: it nearly halves the encoder's time.
const PICTURE = words(`-vf fps=${FPS} -c:v libx264 -threads 1 -preset ultrafast -qp 27 -g ${FPS * 10}
  -x264-params cabac=1:8x8dct=1:deblock=0,0:partitions=i8x8,i4x4:subme=1
  -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv`);
const SOUND = words('-c:a aac -aac_coder fast -aac_pns 0 -q:a 0.6');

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

function packet(frame: number, planes: Buffer): Buffer {
  const header = Buffer.alloc(12);
  header.writeUInt32LE(planes.length, 0);
  header.writeUInt32LE(frame, 4);
  return Buffer.concat([header, planes]);
}

function* frames(film: Film, onProgress?: (share: number) => void): Generator<Buffer> {
  const last = Math.ceil(film.seconds * FPS);
  const yuv = new Yuv(FRAME.width, FRAME.height);
  yield streamHeader();
  for (let frame = 0; frame < last;) {
    const nextChange = film.paint(frame / FPS);
    if (yuv.update(film.canvas.data())) yield packet(frame, yuv.planes);
    frame = Math.min(last, Math.max(frame + 1, Math.ceil(nextChange * FPS)));
    onProgress?.(frame / last);
  }
  yield packet(last, yuv.planes);
}

/** Writes an MP4 whose index comes first, so that it plays and seeks while it downloads. */
export async function writeMp4(args: string[], file: string, input?: Readable): Promise<void> {
  await execa(
    'ffmpeg',
    [...words('-v error -nostdin -y'), ...args, ...words('-movflags +faststart -f mp4'), file],
    { input, timeout: 30 * 60_000, killSignal: 'SIGKILL' },
  );
}

export async function encodeFilm(
  film: Film,
  workDir: string,
  file: string,
  onProgress?: (share: number) => void,
): Promise<void> {
  const soundFile = join(workDir, 'voice.pcm');
  await writeFile(soundFile, film.sound.samples);
  const inputs = words(`-f ivf -i pipe:0 -f s16le -ac 1 -ar ${film.sound.rate} -i`);
  await writeMp4(
    [...inputs, soundFile, ...PICTURE, ...SOUND],
    file,
    Readable.from(frames(film, onProgress), { objectMode: false }),
  );
}

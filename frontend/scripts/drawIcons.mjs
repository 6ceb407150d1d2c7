// Redraws the store icons, splash image and favicon in assets/images from the emblem in constants/brand.json.
import { readFile, writeFile } from 'node:fs/promises';
import { createCanvas, Path2D } from '@napi-rs/canvas';
import { LIGHT_COLORS, LIGHT_TONES } from '../constants/colors';

const brand = JSON.parse(await readFile(new URL('../constants/brand.json', import.meta.url), 'utf8'));

/** `corner` rounds the blue ground, which is left out without it; `zoom` sizes the emblem on it. */
async function draw(name, { pixels, corner, zoom = 1 }) {
  const canvas = createCanvas(pixels, pixels);
  const pen = canvas.getContext('2d');
  pen.scale(pixels / 100, pixels / 100);
  if (corner !== undefined) {
    pen.fillStyle = LIGHT_COLORS.primary;
    pen.roundRect(0, 0, 100, 100, corner);
    pen.fill();
  }
  pen.translate(50 * (1 - zoom), 50 * (1 - zoom));
  pen.scale(zoom, zoom);
  Object.assign(pen, {
    fillStyle: LIGHT_COLORS.onPrimary,
    strokeStyle: LIGHT_COLORS.onPrimary,
    lineWidth: 7,
    lineCap: 'round',
  });
  pen.fill(new Path2D(brand.book));
  pen.stroke(new Path2D(brand.desk));
  pen.fillStyle = LIGHT_TONES.accent.fill;
  pen.fill(new Path2D(brand.ribbon));
  await writeFile(new URL(`../assets/images/${name}.png`, import.meta.url), await canvas.encode('png'));
}

await draw('icon', { pixels: 1024, corner: 0 });
await draw('adaptive-icon', { pixels: 1024, zoom: 0.68 });
await draw('splash', { pixels: 512, corner: 26 });
await draw('favicon', { pixels: 96, corner: 24, zoom: 1.2 });

// Paints an SVG, keeping the last few as pixels.
import { type Canvas, createCanvas, Image, type SKRSContext2D } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';
import { withFontFamilies } from '../../../look/fonts';
import { type Box, FAMILIES } from './brush';

const rasters = new LRUCache<string, Canvas>({
  maxSize: 6_000_000,
  sizeCalculation: ({ width, height }) => width * height,
});

function rasterize(svg: string, width: number, height: number): Canvas {
  const image = new Image();
  const resize = (tag: string) =>
    tag.replace(/ (?:width|height)="[^"]*"/g, '').replace('<svg', `<svg width="${width}" height="${height}"`);
  image.src = Buffer.from(withFontFamilies(svg, FAMILIES).replace(/<svg[^>]*>/, resize));
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas;
}

export function paintSvg(ctx: SKRSContext2D, svg: string, box: Box): void {
  const [width, height] = [Math.ceil(box.width), Math.ceil(box.height)];
  if (width <= 0 || height <= 0) return;
  const density = ctx.getTransform().a > 1 ? 2 : 1;
  const key = `${width * density}${svg}`;
  const raster = rasters.get(key) ?? rasterize(svg, width * density, height * density);
  rasters.set(key, raster);
  ctx.drawImage(raster, Math.round(box.x), Math.round(box.y), width, height);
}

// Turns RGBA frames into the encoder's BT.709 YUV 4:2:0. Unlike ffmpeg, it converts only the pixels that changed.
const luma = (pixel: number) =>
  (11966 * (pixel & 255) + 40254 * ((pixel >> 8) & 255) + 4064 * ((pixel >> 16) & 255) + 1081344) >> 16;

export class Yuv {
  readonly planes: Buffer;
  private readonly previous: Buffer;

  constructor(
    private readonly width: number,
    private readonly height: number,
  ) {
    this.planes = Buffer.alloc(width * height * 1.5);
    this.previous = Buffer.alloc(width * height * 4);
  }

  /** Says whether anything changed. */
  update(rgba: Buffer): boolean {
    const view = ({ buffer, byteOffset, length }: Buffer) => new Int32Array(buffer, byteOffset, length / 4);
    const [pixels, old] = [view(rgba), view(this.previous)];
    let changed = false;
    for (let row = 0; row < this.height; row += 2) {
      const [from, to] = [row * this.width * 4, (row + 2) * this.width * 4];
      if (rgba.compare(this.previous, from, to, from, to) === 0) continue;
      this.convertTwoRows(pixels, old, row);
      rgba.copy(this.previous, from, from, to);
      changed = true;
    }
    return changed;
  }

  private convertTwoRows(pixels: Int32Array, old: Int32Array, row: number): void {
    const { planes, width } = this;
    const area = width * this.height;
    const end = (row + 1) * width;
    for (let top = row * width, chroma = area + (top >> 2); top < end; top += 2, chroma++) {
      const bottom = top + width;
      const a = pixels[top] ?? 0;
      const b = pixels[top + 1] ?? 0;
      const c = pixels[bottom] ?? 0;
      const d = pixels[bottom + 1] ?? 0;
      if (a === old[top] && b === old[top + 1] && c === old[bottom] && d === old[bottom + 1]) continue;
      planes[top] = luma(a);
      planes[top + 1] = luma(b);
      planes[bottom] = luma(c);
      planes[bottom + 1] = luma(d);
      const redAndBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
      const red = redAndBlue & 0xffff;
      const green = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8;
      const blue = redAndBlue >> 16;
      planes[chroma] = (-6596 * red - 22188 * green + 28784 * blue + 33685504) >> 18;
      planes[chroma + (area >> 2)] = (28784 * red - 26145 * green - 2639 * blue + 33685504) >> 18;
    }
  }
}

// Puts the voice and the layout together: a film can paint the picture of any moment.
import { type Canvas, createCanvas } from '@napi-rs/canvas';
import { COLORS } from '../../look/colors';
import { narrate, type Narration } from '../sound/narrate';
import type { Voice } from '../sound/voice';
import type { Cover, Script } from '../types';
import { paintCorner, paintProgress, paintTitle, sceneTitle } from './chrome';
import { openingPainter, paintEnding } from './covers';
import { layOutScene } from './layOutScene';
import { stagePainter, stepReadingSeconds } from './stage';
import { at, type Brush, fillBox, FRAME, sum } from './tools/brush';
import { Clock } from './tools/Clock';

const SLIDE = 48;
const EXIT_SECONDS = 0.2;

export interface Film extends Narration {
  canvas: Canvas;
  /** Paints a moment on the canvas, and says when the picture next changes. */
  paint(time: number): number;
}

export async function makeFilm(cover: Cover, { scenes, assets }: Script, voice: Voice): Promise<Film> {
  const layouts = scenes.map((scene) => layOutScene(scene, assets));
  const readingSeconds = scenes.map(({ steps }, index) =>
    steps.map((_, step) => stepReadingSeconds(layouts[index] ?? [], step)),
  );
  const narration = await narrate(cover.title, scenes, readingSeconds, voice);

  const scenePainters = narration.scenes.map(({ title, start, end, beats }, index) => {
    const heading = sceneTitle(title, assets);
    const paintStage = stagePainter(layouts[index] ?? [], beats);
    return (brush: Brush) => {
      const { ctx, clock } = brush;
      if (!clock.reached(start) || clock.reached(end)) return 0;
      const [entered, left] = [clock.ease(start), clock.linear(end - EXIT_SECONDS, EXIT_SECONDS)];
      let covered = 0;
      const paintScene = () => {
        covered = paintStage(brush);
        ctx.globalAlpha *= 1 - covered;
        paintTitle(brush, heading, index + 1, { start, end, captions: [] });
      };
      at(ctx, SLIDE * (1 - entered - left ** 2), 0, paintScene, entered - left);
      return covered * (1 - left);
    };
  });
  const paintOpening = openingPainter(cover, assets, narration.scenes[0]?.start ?? 0);
  const pauses = narration.scenes.flatMap((scene) => scene.pauses);
  const canvas = createCanvas(FRAME.width, FRAME.height);
  const ctx = canvas.getContext('2d', { willReadFrequently: true });

  function paint(time: number): number {
    const brush = { ctx, clock: new Clock(time) };
    ctx.reset();
    fillBox(ctx, FRAME, COLORS.page);
    paintProgress(brush, narration.scenes);
    const covered = sum(scenePainters.map((paintScene) => paintScene(brush)));
    paintCorner(brush, pauses, 1 - covered);
    paintOpening(brush);
    paintEnding(brush, narration.scenes.at(-1)?.end ?? 0);
    return brush.clock.nextChange;
  }
  return { ...narration, canvas, paint };
}

// Lays a video out without painting it, and tells its author what would be too small to read on a phone.
import { plainText, type SheetBlock } from '@pupitre/core';
import { sceneTitle } from './picture/chrome';
import { isLegible, layOutScene } from './picture/layOutScene';
import type { Script } from './types';

const ADVICE: Partial<Record<SheetBlock['type'], string>> = {
  formula: 'coupez cette formule en deux',
  code: 'gardez 50 caractères au plus par ligne de code',
  table: 'retirez une colonne à ce tableau ou abrégez ses cases',
};

export interface LayoutProblem {
  /** The scene's index. */
  scene: number;
  message: string;
}

export function checkVideoLayout({ scenes, assets }: Script): LayoutProblem[] {
  return scenes.flatMap((scene, index) => {
    const tooSmall = (words: string, advice = 'raccourcissez ce texte ou ses formules') => ({
      scene: index,
      message: `Dans la vidéo, « ${plainText(words).replace(/\s+/g, ' ').slice(0, 40)} » serait trop petit sur un téléphone : ${advice}.`,
    });
    const blocks = layOutScene(scene, assets).flatMap(({ actor }) =>
      isLegible(actor.piece) ? [] : tooSmall(actor.words, ADVICE[actor.type]),
    );
    return isLegible(sceneTitle(scene.title, assets)) ? blocks : [tooSmall(scene.title), ...blocks];
  });
}

// Lays a video out without painting it, and tells its author what would be too small to read on a phone.
import { plainText, type SheetBlock } from '@pupitre/core';
import { sceneTitle } from './picture/chrome';
import { toUnits } from './picture/pieces/blocks';
import { canBeLegible, isLegible } from './picture/layOutScene';
import type { Script } from './types';

const ADVICE: Partial<Record<SheetBlock['type'], string>> = {
  formula: 'coupez cette formule en deux',
  code: 'gardez 50 caractères au plus par ligne de code',
  table: 'retirez une colonne à ce tableau ou abrégez ses cases',
};

function tooSmall(words: string, advice = 'raccourcissez ce texte ou ses formules'): string {
  const excerpt = plainText(words).replace('\\displaystyle ', '').replace(/\s+/g, ' ').slice(0, 40);
  return `Dans la vidéo, « ${excerpt} » serait trop petit sur un téléphone : ${advice}.`;
}

export const checkVideoLayout = ({ scenes, assets }: Script): string[] =>
  scenes.flatMap(({ title, steps }) => [
    ...(isLegible(sceneTitle(title, assets)) ? [] : [tooSmall(title)]),
    ...steps
      .flatMap((step) => (step.kind === 'show' ? step.blocks.flatMap(toUnits) : []))
      .filter((unit) => unit.type !== 'figure' && !canBeLegible(unit, assets))
      .map(({ words, type }) => tooSmall(words, ADVICE[type])),
  ]);

// A typeset formula on the baseline. As an image it costs the page one element, however many glyphs it has.
import { drawFormula } from '@pupitre/core';
import { memo, type CSSProperties } from 'react';
import { useAssets } from '../../hooks/useAssets';
import { spokenFormula } from '../../utils/spokenText';
import type { FormulaProps } from './flow';

const BOX: CSSProperties = { minWidth: 0, lineHeight: 0, paddingBlock: 1 };

export const Formula = memo(function Formula({ tex, em, color }: FormulaProps) {
  const drawn = drawFormula(useAssets(), tex, color);
  if (!drawn) return <span>{spokenFormula(tex)}</span>;
  const size = {
    width: drawn.width * em,
    maxWidth: '100%',
    height: drawn.height * em,
    verticalAlign: -drawn.depth * em,
  };
  return (
    <span style={BOX}>
      <img
        src={`data:image/svg+xml,${encodeURIComponent(drawn.svg)}`}
        alt={spokenFormula(tex)}
        draggable={false}
        style={size}
      />
    </span>
  );
});

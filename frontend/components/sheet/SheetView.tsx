// A whole sheet, one card a section. The first screenful is painted before the rest is drawn.
import type { Sheet, SheetBlock } from '@pupitre/core';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { AssetsContext } from '../../hooks/useAssets';
import { makeStyles } from '../../hooks/useTheme';
import { Card } from '../Card';
import { Blocks } from './Blocks';

const FIRST_BLOCKS = 5;

/** The first pass stops short of a table, which costs as much as the rest of the screen. */
function firstPass(blocks: readonly SheetBlock[]): number {
  const table = blocks.findIndex(({ type }, index) => index > 0 && type === 'table');
  return table > 0 ? Math.min(table, FIRST_BLOCKS) : FIRST_BLOCKS;
}

function splitSections(blocks: readonly SheetBlock[]): SheetBlock[][] {
  const sections: SheetBlock[][] = [];
  for (const block of blocks) {
    const open = sections.at(-1);
    if (open && !(block.type === 'heading' && block.level === 2)) open.push(block);
    else sections.push([block]);
  }
  return sections;
}

/** `children` follow the last section. */
export function SheetView({ sheet, children }: { sheet: Sheet; children: ReactNode }) {
  const styles = useStyles();
  const [drawn, setDrawn] = useState(() => firstPass(sheet.blocks));
  const whole = drawn >= sheet.blocks.length;
  useEffect(() => {
    if (!whole) startTransition(() => setDrawn(2 * drawn + 1));
  }, [whole, drawn]);

  return (
    <AssetsContext value={sheet.assets}>
      {splitSections(sheet.blocks.slice(0, drawn)).map((section, index) => (
        <Card key={index} contentStyle={styles.section}>
          <Blocks blocks={section} />
        </Card>
      ))}
      {whole && children}
    </AssetsContext>
  );
}

const useStyles = makeStyles(({ space, wide }) => ({
  section: { gap: space.card, padding: wide ? space.xxl : space.lg },
}));

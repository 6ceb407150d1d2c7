// A whole sheet, one card a section. The first screenful is painted before the rest is drawn.
import type { Sheet, SheetBlock } from '@pupitre/core';
import { useDeferredValue, type ReactNode } from 'react';
import { AssetsContext } from '../../hooks/useAssets';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Card } from '../Card';
import { Blocks } from './Blocks';

const FIRST_BLOCKS = { phone: 4, wide: 7 };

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
  const { wide } = useTheme();
  const styles = useStyles();
  const whole = useDeferredValue(true, false);
  const blocks = whole ? sheet.blocks : sheet.blocks.slice(0, FIRST_BLOCKS[wide ? 'wide' : 'phone']);
  return (
    <AssetsContext value={sheet.assets}>
      {splitSections(blocks).map((section, index) => (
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

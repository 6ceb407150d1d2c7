// Sets text with formulas in the browser's own lines, where it stays selectable.
import type { CSSProperties, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IN_FRENCH } from '../../constants/reading';
import { useAssets } from '../../hooks/useAssets';
import { isBox } from '../../utils/words';
import { Text } from '../Text';
import { needsOwnLine, type WordFlowProps } from './flow';
import { SideScroll } from './SideScroll';

const GLUED: CSSProperties = {
  display: 'inline-flex',
  alignItems: 'baseline',
  maxWidth: '100%',
  whiteSpace: 'pre',
};

export function WordFlow({ words, look, formulaEm, draw }: WordFlowProps) {
  const assets = useAssets();
  const { width } = useWindowDimensions();

  const nodes: ReactNode[] = [];
  // Plain words are joined again, so that a paragraph stays a few nodes.
  const add = (node: ReactNode) =>
    nodes.push(typeof node === 'string' && typeof nodes.at(-1) === 'string' ? `${nodes.pop()}${node}` : node);

  for (const word of words) {
    if (word.spans.some(isBox)) {
      const key = nodes.length;
      const glued = (
        <span key={key} style={GLUED}>
          {word.spans.map(draw)}
        </span>
      );
      add(needsOwnLine(word, assets, formulaEm, width) ? <SideScroll key={key}>{glued}</SideScroll> : glued);
    } else for (const span of word.spans) add(draw(span, nodes.length));
    add(word.gap);
  }

  return (
    <Text {...IN_FRENCH} {...look}>
      {nodes}
    </Text>
  );
}

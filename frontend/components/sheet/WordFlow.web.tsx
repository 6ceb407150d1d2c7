// Sets text with formulas in the browser's own lines, where it stays selectable.
import { Fragment, type CSSProperties } from 'react';
import { useWindowDimensions } from 'react-native';
import { IN_FRENCH } from '../../constants/reading';
import { useAssets } from '../../hooks/useAssets';
import { isBox, type Word } from '../../utils/words';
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

  const drawWord = (word: Word) => {
    if (!word.spans.some(isBox)) return word.spans.map(draw);
    const glued = <span style={GLUED}>{word.spans.map(draw)}</span>;
    return needsOwnLine(word, assets, formulaEm, width) ? <SideScroll>{glued}</SideScroll> : glued;
  };

  return (
    <Text {...IN_FRENCH} {...look}>
      {words.map((word, index) => (
        <Fragment key={index}>
          {drawWord(word)}
          {word.gap}
        </Fragment>
      ))}
    </Text>
  );
}

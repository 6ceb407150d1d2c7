// Sets text with formulas word by word. A phone's own text can neither lower a view under its baseline nor make room for it.
import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IN_FRENCH } from '../../constants/reading';
import { useAssets } from '../../hooks/useAssets';
import { spokenText } from '../../utils/spokenText';
import { isBox, type Word } from '../../utils/words';
import { Text } from '../Text';
import { needsOwnLine, type WordFlowProps } from './flow';
import { SideScroll } from './SideScroll';

export function WordFlow({
  source,
  words,
  look: { level, centered, ...look },
  formulaEm,
  draw,
}: WordFlowProps) {
  const assets = useAssets();
  const { width } = useWindowDimensions();
  // A sentence is read out in one go, unless it has blanks to reach.
  const whole = !words.some((word) => word.spans.some((span) => span.kind === 'blank'));

  const drawWord = (word: Word) => {
    // Phones do not measure an ordinary space at the end of a text.
    const space = word.gap === ' ' ? '\u00a0' : '';
    if (!word.spans.some(isBox))
      return (
        <Text {...look}>
          {word.spans.map(draw)}
          {space}
        </Text>
      );
    const glued = (
      <View style={styles.word}>
        {word.spans.map((span, key) =>
          isBox(span) ? (
            draw(span, key)
          ) : (
            <Text key={key} {...look}>
              {draw(span, key)}
            </Text>
          ),
        )}
        {!!space && <Text {...look}>{space}</Text>}
      </View>
    );
    return needsOwnLine(word, assets, formulaEm, width) ? <SideScroll>{glued}</SideScroll> : glued;
  };

  return (
    <View
      {...IN_FRENCH}
      accessible={whole}
      role={level && 'heading'}
      aria-label={whole ? spokenText(source) : undefined}
      style={[styles.lines, centered && styles.centered]}
    >
      {words.map((word, index) => (
        <Fragment key={index}>
          {drawWord(word)}
          {word.gap === '\n' && <View style={styles.lineBreak} />}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  centered: { justifyContent: 'center' },
  word: { flexDirection: 'row', alignItems: 'baseline', maxWidth: '100%' },
  lineBreak: { width: '100%' },
});

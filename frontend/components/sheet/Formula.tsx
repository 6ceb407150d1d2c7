// A typeset formula whose baseline is that of the words around it.
import { drawFormula } from '@pupitre/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { SPACE } from '../../constants/layout';
import { useAssets } from '../../hooks/useAssets';
import { spokenFormula } from '../../utils/spokenText';
import { Text } from '../Text';
import type { FormulaProps } from './flow';

export const Formula = memo(function Formula({ tex, em, color }: FormulaProps) {
  const drawn = drawFormula(useAssets(), tex, color);
  if (!drawn) return <Text>{spokenFormula(tex)}</Text>;
  const size = { width: drawn.width * em, height: drawn.height * em };
  // A view's baseline is the foot of its first child.
  const strut = { height: (drawn.height - drawn.depth) * em };
  return (
    <View accessible role="img" aria-label={spokenFormula(tex)} style={[styles.box, size]}>
      <View style={strut} />
      <SvgXml xml={drawn.svg} width="100%" height="100%" style={StyleSheet.absoluteFill} />
    </View>
  );
});

const styles = StyleSheet.create({ box: { flexShrink: 1, marginVertical: SPACE.xxs } });

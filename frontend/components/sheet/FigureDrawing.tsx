// Draws a figure's SVG in the theme's colours and the app's fonts, as wide as its parent.
import { darkenFigure, FIGURE_COLORS, type Figure } from '@pupitre/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst, type XmlAST } from 'react-native-svg';
import { INTER } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { Deferred } from '../Deferred';

const FILL = { width: '100%', height: '100%', style: StyleSheet.absoluteFill };
const INKS = Object.values(FIGURE_COLORS).flatMap((color) =>
  color === FIGURE_COLORS.paper ? [] : color.light,
);
const ENTITIES: Record<string, string> = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&amp;': '&' };

/** Each weight of Inter is a family of its own in the app, and the SVG parser leaves entities as they are. */
function setInAppFonts(node: XmlAST): XmlAST {
  const { fontFamily, fontWeight, fontStyle, ...props } = node.props;
  const bold = fontWeight === 'bold' || Number(fontWeight) >= 600;
  if (fontFamily || fontWeight || fontStyle || !node.parent) {
    props.fontFamily = bold ? INTER.semibold : fontStyle === 'italic' ? INTER.italic : INTER.regular;
  }
  const children = node.children.map((child) =>
    typeof child === 'string'
      ? child.replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity)
      : setInAppFonts(child),
  );
  return { ...node, props, children };
}

const FigureSvg = memo(function FigureSvg({ svg, dark }: { svg: string; dark: boolean }) {
  return <SvgAst ast={parse(dark ? darkenFigure(svg) : svg, setInAppFonts)} override={FILL} />;
});

export function FigureDrawing({ figure }: { figure: Figure }) {
  // An author's own drawing has no dark twin, and stays on white paper.
  const inPalette = INKS.some((ink) => figure.svg.includes(ink));
  const dark = useTheme().dark && inPalette;
  // `aspectRatio` reserves the figure's space, so deferring its SVG elements causes no layout shift.
  const shape = { width: '100%', aspectRatio: figure.width / figure.height } as const;
  return (
    <View aria-hidden style={[shape, !inPalette && styles.paper]}>
      <Deferred>
        <FigureSvg svg={figure.svg} dark={dark} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({ paper: { backgroundColor: FIGURE_COLORS.paper.light } });

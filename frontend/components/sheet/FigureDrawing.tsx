// Draws a figure's SVG in the theme's colours and the app's fonts, as wide as its parent.
import { darkenFigure, type Figure } from '@pupitre/core';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst, type XmlAST } from 'react-native-svg';
import { INTER } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

const FILL = { width: '100%', height: '100%', style: StyleSheet.absoluteFill };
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

export function FigureDrawing({ figure }: { figure: Figure }) {
  const { dark } = useTheme();
  // The figure's place is kept at once; its hundreds of shapes follow the first paint.
  const svg = useDeferredValue(figure.svg, '');
  const drawing = useMemo(
    () => svg && <SvgAst ast={parse(dark ? darkenFigure(svg) : svg, setInAppFonts)} override={FILL} />,
    [svg, dark],
  );
  const shape = { width: '100%', aspectRatio: figure.width / figure.height } as const;
  return (
    <View aria-hidden style={shape}>
      {drawing || null}
    </View>
  );
}

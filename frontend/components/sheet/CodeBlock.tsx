// A program as it was typed, lightly coloured. Its lines never wrap, since indentation has a meaning.
import { Fragment } from 'react';
import { Text as NativeText } from 'react-native';
import { parse, type ParseOptions, type TokenType } from 'sugar-high/core';
import * as css from 'sugar-high/lang/css';
import * as python from 'sugar-high/lang/python';
import * as shell from 'sugar-high/lang/shell';
import * as sql from 'sugar-high/lang/sql';
import { IN_FRENCH, MONOSPACE } from '../../constants/reading';
import { makeStyles } from '../../hooks/useTheme';
import { Text } from '../Text';
import { SideScroll } from './SideScroll';

const GRAMMARS = new Map<string, ParseOptions>(Object.entries({ python, sql, css, bash: shell }));
const COLOURED = ['keyword', 'string', 'class', 'comment'] as const satisfies TokenType[];

export function CodeBlock({ code, language = '' }: { code: string; language?: string }) {
  const styles = useStyles();
  const grammar = GRAMMARS.get(language);
  const coloured =
    grammar &&
    parse(code, grammar).lines.map(({ tokens }, line) => (
      <Fragment key={line}>
        {line > 0 && '\n'}
        {tokens.map(({ type, value }, key) => {
          const colour = COLOURED.find((name) => name === type);
          return colour ? (
            <NativeText key={key} style={styles[colour]}>
              {value}
            </NativeText>
          ) : (
            value
          );
        })}
      </Fragment>
    ));
  return (
    <SideScroll style={styles.frame} contentStyle={styles.content}>
      <Text {...IN_FRENCH} selectable color="ink" style={styles.code}>
        {coloured ?? code}
      </Text>
    </SideScroll>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, size, space, type, wide }) => ({
  frame: {
    borderRadius: radius.tile,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  content: { padding: space.md },
  code: { fontFamily: MONOSPACE, fontSize: (wide ? type.body : type.caption).fontSize, letterSpacing: 0 },
  keyword: { color: tones.violet.text },
  string: { color: tones.teal.text },
  class: { color: tones.accent.text },
  comment: { color: colors.muted },
}));

// Teaches the Markdown parser `[[answer|variant]]`, so that nothing inside a blank is read as markup.
import type { Literal } from 'mdast';
import type { Extension as TreeExtension } from 'mdast-util-from-markdown';
import type { Extension, State, Tokenizer } from 'micromark-util-types';

export interface Blank extends Literal {
  type: 'blank';
}

declare module 'mdast' {
  interface PhrasingContentMap {
    blank: Blank;
  }
  interface RootContentMap {
    blank: Blank;
  }
}
declare module 'micromark-util-types' {
  interface TokenTypeMap {
    blank: 'blank';
  }
}

const [OPEN, BACKSLASH, CLOSE] = [91, 92, 93];
/** Micromark codes line endings below this. */
const TAB = -2;
const MAX_LENGTH = 1000;

const tokenize: Tokenizer = (effects, ok, nok) => {
  let [length, closing, escaped] = [0, 0, false];
  const next: State = (code) => {
    if (closing >= 2 && code !== CLOSE) {
      effects.exit('blank');
      return ok(code);
    }
    if (code === null || code < TAB || (length < 2 && code !== OPEN) || length > MAX_LENGTH) return nok(code);
    if (length++ === 0) effects.enter('blank');
    closing = code === CLOSE && !escaped ? closing + 1 : 0;
    escaped = code === BACKSLASH && !escaped;
    effects.consume(code);
    return next;
  };
  return next;
};

export const blankSyntax: Extension = { text: { [OPEN]: { name: 'blank', tokenize } } };

export const blankFromMarkdown: TreeExtension = {
  enter: {
    blank(token) {
      this.enter({ type: 'blank', value: this.sliceSerialize(token) }, token);
    },
  },
  exit: {
    blank(token) {
      this.exit(token);
    },
  },
};

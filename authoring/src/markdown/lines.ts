// Cuts a paragraph into its lines and joins lines again.
import type { Paragraph, PhrasingContent } from 'mdast';
import { lineOf } from './parseMarkdown';

export function splitLines(paragraph: Paragraph): Paragraph[] {
  const lines: PhrasingContent[][] = [[]];
  for (const child of paragraph.children) {
    if (child.type === 'break') lines.push([]);
    else if (child.type !== 'text') lines.at(-1)?.push(child);
    else {
      child.value.split('\n').forEach((value, index) => {
        if (index) lines.push([]);
        if (value) lines.at(-1)?.push({ ...child, value });
      });
    }
  }
  return lines.map((children, index) => {
    const start = { line: lineOf(paragraph) + index, column: 1 };
    return { type: 'paragraph', children, position: { start, end: start } };
  });
}

/** One paragraph, or none when there is no line. */
export function joinLines(lines: Paragraph[]): Paragraph[] {
  const children = lines.flatMap((line): PhrasingContent[] => [{ type: 'break' }, ...line.children]).slice(1);
  return lines.slice(0, 1).map((first) => ({ ...first, children }));
}

// The Markdown of lessons: tables, task lists, formulas, boxes and blanks, but no links and no HTML.
import type { Nodes, Root } from 'mdast';
import { directiveFromMarkdown } from 'mdast-util-directive';
import { gfmTableFromMarkdown } from 'mdast-util-gfm-table';
import { gfmTaskListItemFromMarkdown } from 'mdast-util-gfm-task-list-item';
import { directive } from 'micromark-extension-directive';
import { gfmTable } from 'micromark-extension-gfm-table';
import { gfmTaskListItem } from 'micromark-extension-gfm-task-list-item';
import remarkFrontmatter from 'remark-frontmatter';
import remarkMath from 'remark-math';
import remarkParse from 'remark-parse';
import { unified } from 'unified';
import { blankFromMarkdown, blankSyntax } from './blankSyntax';

// Switched off so that `a <b`, `[AB](d)` or an indented line stay the text that they are.
const UNUSED = [
  'autolink',
  'codeIndented',
  'definition',
  'htmlFlow',
  'htmlText',
  'labelStartLink',
  'setextUnderline',
];

const parser = unified()
  .use(remarkParse)
  // Only whole-line directives: inline ones would eat `10:30` and `a:b`.
  .data('micromarkExtensions', [
    gfmTable(),
    gfmTaskListItem(),
    { flow: directive().flow },
    blankSyntax,
    { disable: { null: UNUSED } },
  ])
  .data('fromMarkdownExtensions', [
    gfmTableFromMarkdown(),
    gfmTaskListItemFromMarkdown(),
    directiveFromMarkdown(),
    blankFromMarkdown,
  ])
  .use(remarkFrontmatter)
  .use(remarkMath)
  .freeze();

// Table rows and box titles are cut before their formulas are read, so `$|x|$` and `$[0;1[$` hide
// their bars and brackets behind Unicode's non-characters meanwhile.
const [SIGNS, MASKS] = ['|[]', '\uFDD0\uFDD1\uFDD2'];
const FORMULA_OR_CODE = /\\.|`[^`]+`|\$(?!\s)[^$]*[^\s$]\$/g;

function maskSpan(span: string): string {
  if (span.startsWith('\\')) return span;
  const typed = span.startsWith('`') ? span.replace(/\\\|/g, '|') : span;
  return typed.replace(/[|[\]]/g, (sign) => MASKS.charAt(SIGNS.indexOf(sign)));
}

const mask = (source: string) =>
  source.replace(/^[ >]*(?:\||:::).*/gm, (line) => line.replace(FORMULA_OR_CODE, maskSpan));

export function descendants(root: Nodes): Nodes[] {
  const found: Nodes[] = [];
  const visit = (node: Nodes) => {
    found.push(node);
    if ('children' in node) node.children.forEach(visit);
  };
  visit(root);
  return found;
}

export const lineOf = (node: Nodes): number => node.position?.start.line ?? 1;

export function parseMarkdown(source: string): { root: Root; sourceOf: (node: Nodes) => string } {
  const masked = mask(source);
  const root = parser.parse(masked);
  for (const node of masked === source ? [] : descendants(root)) {
    if ('value' in node)
      node.value = node.value.replace(/[\uFDD0-\uFDD2]/g, (sign) => SIGNS.charAt(MASKS.indexOf(sign)));
  }
  return {
    root,
    sourceOf: ({ position }) => (position ? masked.slice(position.start.offset, position.end.offset) : ''),
  };
}

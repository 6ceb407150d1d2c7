// Writes several blocks as one rich text, for the places that hold no blocks: choices, tiles, explanations.
import type { List, RootContent } from 'mdast';
import type { Blank } from '../markdown/blankSyntax';
import { lineOf } from '../markdown/parseMarkdown';
import { displayKey } from '../typeset/tex';
import { noteFormula, richText, tagged } from './inline';
import type { Reading } from './reading';

export function listItems(list: List, reading: Reading, blanks?: Blank[]): string[] {
  return list.children.map((item) => {
    const text = flowText(item.children, reading, blanks);
    if (!item.children.length) reading.report(lineOf(item), 'Cet élément de liste est vide.');
    if (typeof item.checked === 'boolean') {
      reading.report(
        lineOf(list),
        'Les cases à cocher servent aux choix d’un quiz : une seule liste, juste avant l’explication.',
      );
    }
    return text;
  });
}

export function flowText(nodes: RootContent[], reading: Reading, blanks?: Blank[]): string {
  const linesOf = (node: RootContent): string[] => {
    switch (node.type) {
      case 'paragraph':
        return [richText(node.children, reading, blanks)];
      case 'math':
        return [tagged('m', noteFormula(displayKey(node.value), node, reading))];
      case 'list':
        return listItems(node, reading, blanks).map(
          (item, index) => `${node.ordered ? `${(node.start ?? 1) + index}.` : '•'}\u00A0${item}`,
        );
      default:
        if (node.type === 'code' && node.lang !== 'figure')
          return node.value.split('\n').map((line) => tagged('c', line));
        reading.report(
          lineOf(node),
          'Ce bloc ne peut pas être affiché ici : n’y mettez que du texte, des formules, du code ou une liste. Un « > » en début de texte s’écrit \\>.',
        );
        return [];
    }
  };
  return nodes.flatMap(linesOf).join('\n');
}

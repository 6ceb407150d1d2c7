// Writes an imported item in the lessons' syntax.
import type { Imported } from './types';

const escapeLine = (line: string) =>
  line
    .replace(/[\\*_`$[\]<|]|&(?=#?\w+;)/g, '\\$&')
    .replace(/^( ?)([#>]|[-+](?![\d\p{L}])|[:~](?=[-:~]))/u, '$1\\$2')
    .replace(/^( ?\d+)([.)])(?!\S)/, '$1\\$2')
    .replace(/^( ?(?:r[ée]ponse|calcul|forme|strict)\s*):/i, '$1\\:');

/** Markdown that shows exactly this text. */
export const asMarkdown = (text: string): string =>
  text
    .replace(/[ \t]+/g, ' ')
    .split(/\s*\n\s*/)
    .map(escapeLine)
    .join('\n');

const oneLine = (markdown: string) => markdown.replaceAll('\n', ' ');

function bodyOf(item: Imported): { body: string; solution: string[] } {
  switch (item.kind) {
    case 'choices':
      return {
        body: item.choices.map(({ text, right }) => `- [${right ? 'x' : ' '}] ${oneLine(text)}`).join('\n'),
        solution: item.choices.filter(({ right }) => right).map(({ text }) => text),
      };
    case 'number':
      return { body: `Réponse : ${item.answer}`, solution: [item.answer] };
    case 'pairs':
      return {
        body: [
          '| Élément | Réponse |',
          '|---|---|',
          ...item.pairs.map((pair) => `| ${oneLine(pair.join(' | '))} |`),
        ].join('\n'),
        solution: item.pairs.map((pair) => pair.join(' → ')),
      };
    case 'blank': {
      const answers = item.accepted.map((answer) => oneLine(answer).replace(/[\\|[\]$`]/g, '\\$&'));
      return {
        body: `${item.before}[[${answers.join('|')}]]${item.after}`,
        solution: item.accepted.slice(0, 1).map(asMarkdown),
      };
    }
  }
}

/** An item that came with no explanation gets its solution as one. */
export function writeItem(id: string, item: Imported): string {
  const { body, solution } = bodyOf(item);
  const explanation = item.explanation || `Réponse attendue : ${oneLine(solution.join(' ; '))}`;
  return `## ${id}\n${item.prompt}\n\n${body}\n\n${explanation.replace(/^/gm, '> ')}\n`;
}

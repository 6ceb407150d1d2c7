// What questions and exercises share: an id, a prompt, `Nom : valeur` lines and an explanation.
import { foldWords, type Question } from '@pupitre/core';
import type { RootContent } from 'mdast';
import { toString } from 'mdast-util-to-string';
import { ID, ID_ADVICE } from '../files/readYaml';
import { joinLines, splitLines } from '../markdown/lines';
import { lineOf } from '../markdown/parseMarkdown';
import { readBlocks } from './blocks';
import { flowText } from './flowText';
import type { Reading } from './reading';
import { splitAt, type Section } from './sections';
import { richTextsOf } from './words';

export interface Field {
  value: string;
  line: number;
}

export interface Item {
  id: string;
  line: number;
  /** Without the fields and the explanation. */
  nodes: RootContent[];
  /** By name, in lower case and without accents. */
  fields: Map<string, Field>;
  explanation: string;
}

const FIELD = /^(r[ée]ponse|calcul|forme|strict)\s*:(.*)$/i;

function takeFields(node: RootContent, fields: Item['fields'], reading: Reading): RootContent[] {
  if (node.type !== 'paragraph') return [node];
  const kept = splitLines(node).filter((line, index) => {
    const [, name, value = ''] = FIELD.exec(toString(line)) ?? [];
    // `Réponse \:` is the way to start a line of text with that word.
    if (!name || /^[^:]*\\:/.test(reading.sourceOf(node).split('\n')[index] ?? '')) return true;
    if (fields.has(foldWords(name)))
      reading.report(lineOf(line), `La ligne « ${name} : » est écrite deux fois.`);
    fields.set(foldWords(name), { value: value.trim(), line: lineOf(line) });
    return false;
  });
  return joinLines(kept);
}

export function readItems(section: Section, reading: Reading): Item[] {
  const lines = new Map<string, number>();
  return splitAt(2, section.nodes, '« ## » et d’un identifiant, comme « ## q01 »', reading.report).map(
    ({ heading, line, nodes }) => {
      const id = toString(heading).trim();
      if (!ID.test(id) || id in Object.prototype)
        reading.report(line, `Identifiant « ${id} » : ${ID_ADVICE}, comme « q01 ».`);
      if (lines.has(id)) reading.report(line, `L’identifiant « ${id} » sert déjà, ligne ${lines.get(id)}.`);
      lines.set(id, line);

      const end = nodes.findLastIndex(({ type }) => type !== 'blockquote') + 1;
      const explanation = flowText(
        nodes.slice(end).flatMap((quote) => (quote.type === 'blockquote' ? quote.children : [])),
        reading,
      );
      if (!explanation)
        reading.report(
          line,
          `« ${id} » n’a pas d’explication : terminez par une ligne qui commence par « > ».`,
        );

      const fields = new Map<string, Field>();
      return {
        id,
        line,
        fields,
        explanation,
        nodes: nodes.slice(0, end).flatMap((node) => takeFields(node, fields, reading)),
      };
    },
  );
}

export function allowFields(item: Item, allowed: string[], kind: string, reading: Reading): void {
  for (const [name, { line }] of item.fields) {
    if (!allowed.includes(name))
      reading.report(
        line,
        `Cette ligne ne s’applique pas à ${kind} : retirez-la, ou écrivez « \\: » si elle fait partie de l’énoncé.`,
      );
  }
}

type Prompt = Pick<Question, 'id' | 'prompt' | 'promptBlocks' | 'explanation'>;

export function readPrompt({ id, line, explanation }: Item, nodes: RootContent[], reading: Reading): Prompt {
  if (!nodes.length)
    reading.report(
      line,
      `« ${id} » n’a pas d’énoncé : écrivez la question ou la consigne sur sa propre ligne, sous le titre.`,
    );
  const blocks = readBlocks(nodes, reading);
  const paragraphs = blocks.filter(({ type }) => type === 'paragraph');
  const prompt = richTextsOf(paragraphs.length ? paragraphs : blocks).join('\n');
  return {
    id,
    prompt,
    ...((blocks.length > 1 || !paragraphs.length) && { promptBlocks: blocks }),
    explanation,
  };
}

/** The meaning of a field that takes one of a few words. */
export function readOption<T>(
  field: Field | undefined,
  options: Record<string, T>,
  reading: Reading,
): T | undefined {
  if (!field) return undefined;
  const names = Object.keys(options);
  const name = names.find((option) => foldWords(option) === foldWords(field.value));
  if (!name)
    reading.report(field.line, `« ${field.value} » est inconnu : écrivez « ${names.join(' » ou « ')} ».`);
  return name ? options[name] : undefined;
}

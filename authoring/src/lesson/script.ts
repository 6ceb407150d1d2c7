// Reads a video's script: scenes, what they show and what the voice says.
import type { Blockquote } from 'mdast';
import { descendants, lineOf } from '../markdown/parseMarkdown';
import type { VideoScene, VideoStep } from '../types';
import { typography } from '../typeset/typography';
import { readBlocks } from './blocks';
import { richText } from './inline';
import type { Reading } from './reading';
import { splitAt, type Section } from './sections';
import { spokenWords } from './words';

const WORDS_A_MINUTE = 150;
const PAUSE_SECONDS = 6;
/** The opening title, the closing card and the changes of scene. */
const TITLES_SECONDS = 16;
const SYMBOL =
  /[^\p{Script=Latin}\d\s.,;:!?…'’"«»“”()\-‑–—]|(?<=\d\s?)(?:[kcdm]?m|[km]?g|[mc]?L|k?Wh?|k?Hz|k?J)(?![\p{L}'’])/gu;

function readNarration(quote: Blockquote, { report, sourceOf }: Reading): string {
  const pieces = descendants(quote).map((node) => {
    if (node.type === 'text') return node.value;
    if (node.type === 'paragraph' || node.type === 'break') return ' ';
    if (node.type === 'leafDirective')
      report(lineOf(node), `« ::${node.name} » s’écrit hors de la narration, sans « > ».`);
    return 'children' in node ? '' : sourceOf(node);
  });
  const narration = pieces.join('').replace(/\s+/g, ' ').trim();
  const symbols = [...new Set(narration.match(SYMBOL))];
  if (symbols.length) {
    report(
      lineOf(quote),
      `La voix ne sait pas lire « ${symbols.join(' ')} » : dans la narration, écrivez formules, symboles et unités en toutes lettres.`,
    );
  }
  return typography(narration);
}

function readSteps({ nodes }: Section, reading: Reading): VideoStep[] {
  const steps: VideoStep[] = [];
  /** Blocks gather in one step until the voice speaks over them. */
  const silentStep = () => {
    const last = steps.at(-1);
    if (last?.kind === 'show' && !last.narration) return last;
    const step: VideoStep = { kind: 'show', blocks: [], narration: '' };
    steps.push(step);
    return step;
  };
  for (const node of nodes) {
    if (
      node.type === 'containerDirective' &&
      node.name !== 'document' &&
      node.children.some(({ type }) => type === 'blockquote')
    ) {
      reading.report(lineOf(node), 'La narration se place après l’encadré : fermez-le d’abord par « ::: ».');
    }
    if (node.type === 'leafDirective' && node.name === 'pause' && !node.children.length)
      steps.push({ kind: 'pause' });
    else if (node.type === 'blockquote') silentStep().narration = readNarration(node, reading);
    else silentStep().blocks.push(...readBlocks([node], reading));
  }
  return steps;
}

export function readScript(
  section: Section,
  reading: Reading,
): { kind: 'script'; scenes: VideoScene[]; estimatedSeconds: number } {
  const scenes = splitAt(2, section.nodes, '« ## » et du titre de sa scène', reading.report).map((part) => {
    const scene = { title: richText(part.heading.children, reading), steps: readSteps(part, reading) };
    if (!spokenWords([scene]))
      reading.report(
        part.line,
        'Cette scène n’a pas de narration : ajoutez une ligne qui commence par « > ».',
      );
    return scene;
  });
  const pauses = scenes.flatMap(({ steps }) => steps).filter(({ kind }) => kind === 'pause').length;
  return {
    kind: 'script',
    scenes,
    estimatedSeconds: Math.ceil(
      (spokenWords(scenes) * 60) / WORDS_A_MINUTE + pauses * PAUSE_SECONDS + TITLES_SECONDS,
    ),
  };
}

// Finds questions that are asked twice. Other numbers, formulas, quotations or choices make another question.
import { foldWords } from '@pupitre/core';
import { formatPath } from '../problems';
import type { Problem } from '../types';
import type { SkimmedQuestion } from './skim';

const MIN_SHARED_WORDS = 0.75;
const GIVENS = /```[^]*?```|`[^`]+`|\$[^$]+\$|«[^»]+»|"[^"]+"|(?<!\*)\*[^*]+\*(?!\*)|[-−]?\d+|[+−×÷<>]/g;

const squeeze = (text: string) => text.toLowerCase().replace(/[\s'’]|\.$/g, '');
const setOf = (texts: string[]) => texts.map(squeeze).sort().join('\n');
const givensOf = ({ prompt }: SkimmedQuestion) => squeeze(prompt.match(GIVENS)?.join() ?? '');
const wordsOf = ({ prompt }: SkimmedQuestion) => new Set(foldWords(prompt).match(/[\p{L}\d]+/gu));

function areAlike(a: SkimmedQuestion, b: SkimmedQuestion): boolean {
  if (a === b || setOf(a.choices) !== setOf(b.choices) || givensOf(a) !== givensOf(b)) return false;
  const [first, second] = [wordsOf(a), wordsOf(b)];
  const shared = [...first].filter((word) => second.has(word)).length;
  return shared >= MIN_SHARED_WORDS * (first.size + second.size - shared);
}

export function findDuplicates(checked: SkimmedQuestion[], all: SkimmedQuestion[]): Problem[] {
  const byAnswer = new Map(checked.map(({ answers }): [string, SkimmedQuestion[]] => [setOf(answers), []]));
  for (const question of all) byAnswer.get(setOf(question.answers))?.push(question);
  return checked.flatMap((question) => {
    const twin = byAnswer.get(setOf(question.answers))?.find((other) => areAlike(question, other));
    if (!twin) return [];
    const message = `« ${question.id} » est presque identique à « ${twin.id} » (${formatPath(twin.file)}, ligne ${twin.line}) : posez une autre question.`;
    return { file: question.file, line: question.line, message };
  });
}

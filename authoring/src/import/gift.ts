// Reads a Moodle GIFT file one question at a time, so that a broken one costs no other.
import gift from 'gift-pegjs';
import { AuthorError } from '../problems';
import { fromGift } from './giftQuestion';
import type { Entry } from './types';

const escapeSigns = (text: string, signs: string) =>
  text.replace(/\\.|[:=~#]/g, (found) => (signs.includes(found) ? `\\${found}` : found));

function tidyAnswers(answers: string): string {
  if (!/^\s*#(?!###)/.test(answers)) return escapeSigns(answers, ':');
  return answers.replace(
    /\\.|((?:^\s*#|[=~])(?:%[^%]*%)?)([-+\d\s.,:]*)|:/g,
    (found, start?: string, number = '') =>
      start ? start + String(number).replace(/,/g, '.').replace(/\s/g, '') : escapeSigns(found, ':'),
  );
}

/** Moodle accepts a bare « : » or « = » in a sentence, and decimal commas, where the parser's grammar does not. */
function tidy(question: string): string {
  const [, before = '', answers, after = ''] =
    /^(?:::(?:\\.|[^\\])*?::)?((?:\\.|[^\\{])*)(?:\{((?:\\.|[^\\}])*)\})?(.*)$/s.exec(question.trim()) ?? [];
  const prose = (text: string) => escapeSigns(text.replace(/^\s*\/\/.*/, ''), ':=~#');
  return `${prose(before)}${answers === undefined ? '' : `{${tidyAnswers(answers)}}`}${prose(after)}\n`;
}

function parseQuestion(text: string) {
  try {
    const [question] = gift.parse(tidy(text));
    if (question) return question;
  } catch {
    // The parser's message is in English, and speaks of its grammar.
  }
  throw new AuthorError(
    'Syntaxe GIFT illisible : il faut un seul bloc de réponses { … }, une ligne vide entre deux questions, et « \\ » devant les signes ~ = # { } d’un texte.',
  );
}

export function readGift(text: string): Entry[] {
  const questions: { line: number; lines: string[] }[] = [];
  let open = false;
  text.split('\n').forEach((line, index) => {
    if (/^\s*(\/\/|\$CATEGORY:)/.test(line)) return;
    const filled = line.trim() !== '';
    if (filled && !open) questions.push({ line: index + 1, lines: [] });
    if (filled) questions.at(-1)?.lines.push(line);
    open = filled;
  });
  return questions.map(({ line, lines }) => ({
    line,
    read: () => fromGift(parseQuestion(lines.join('\n'))),
  }));
}

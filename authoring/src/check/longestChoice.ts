// Tells when a pupil who always picks the longest choice would clearly beat chance.
import path from 'node:path';
import type { SkimmedQuestion } from './skim';

const SIGNIFICANCE = 0.01;
const NAMED_QUESTIONS = 8;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** About what a pupil sees: a TeX command is one sign, and markup is none. */
const lengthOf = (choice: string) =>
  choice.replace(/\\(text|mathrm|ce|left|right)\b|[$*`{}^_]/g, '').replace(/\\[a-z]+/gi, '#').length;

/** The probability of `wins` or more in `trials`. */
function binomialTail(wins: number, trials: number, chance: number): number {
  let [logTerm, tail] = [trials * Math.log(1 - chance), 0];
  for (let count = 0; count <= trials; count++) {
    if (count >= wins) tail += Math.exp(logTerm);
    logTerm += Math.log(((trials - count) / (count + 1)) * (chance / (1 - chance)));
  }
  return tail;
}

function pickLongest(question: SkimmedQuestion) {
  const lengths = question.choices.map(lengthOf).sort((a, b) => b - a);
  const right = lengthOf(question.answers[0] ?? '');
  const win = right === lengths[0] ? 1 / lengths.filter((length) => length === right).length : 0;
  return { question, win, chance: 1 / lengths.length, lead: right - (lengths[1] ?? 0) };
}

export function longestChoiceBias(questions: SkimmedQuestion[]) {
  const trials = questions
    .filter(({ choices, answers }) => choices.length > 1 && answers.length === 1)
    .map(pickLongest);
  const wins = Math.round(sum(trials.map(({ win }) => win)));
  const expected = sum(trials.map(({ chance }) => chance));
  const worst = trials
    .filter(({ lead }) => lead > 0)
    .sort((a, b) => b.lead - a.lead)
    .slice(0, NAMED_QUESTIONS);
  const oneLesson = new Set(questions.map(({ file }) => file)).size === 1;
  const names = worst.map(({ question: { file, id } }) => (oneLesson ? id : `${path.basename(file)} ${id}`));
  return {
    aboveChance: wins > Math.ceil(expected),
    clear: wins > expected && binomialTail(wins, trials.length, expected / trials.length) < SIGNIFICANCE,
    finding: `le choix le plus long est le bon ${wins} fois sur ${trials.length}, contre ${Math.round(expected)} par hasard`,
    advice: `Raccourcissez la bonne réponse ou étoffez un mauvais choix, d’abord dans : ${names.join(', ')}.`,
  };
}

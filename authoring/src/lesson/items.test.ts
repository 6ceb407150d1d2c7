import { expect, test } from 'vitest';
import { compile, compiled } from '../../test/lessons';
import { calculate } from './calculate';
import { readKey } from './numberKey';

const question = (answer) => `a\n# Quiz\n## q1\nCombien ?\n\n${answer}\n\n> Parce que.`;
const exercise = (body) => `a\n# Exercices\n## e1\n${body}\n\n> Parce que.`;

test.each([
  ['−3,5 ± 0,1 m/s', { value: '−3,5', tolerance: '0,1', unit: 'm/s' }],
  ['1,2 × 10^3 m2', { value: '1,2 × 10^3', unit: 'm2' }],
  ['25 % +/- 1', { value: '25', tolerance: '1', unit: '%' }],
  ['1 500.', { value: '1 500' }],
  ['2/3', { value: '2/3' }],
  ...['douze', '2 h 30', '3 ou 4', '2π', '1/0', '1.234,5', '1 ± -1', '1 m ± 2 cm'].map((text) => [
    text,
    undefined,
  ]),
])('reads the key %s as %j', (text, key) => {
  expect(readKey(text)?.key).toEqual(key);
});

test('calculates with the usual functions', () => {
  expect(calculate('round(cos(60 deg) * combinations(5, 2) + mean([1, 3]) + permutations(3), 3)')).toBe(13);
});

test.each([
  'import({}, {})',
  'evaluate("1")',
  'f(x) = f(x)',
  'sum(1:1e9)',
  'sqrt.constructor',
  'combinations(1e15, 1e14)',
  '1/0',
  '2,5',
])('refuses to calculate %s', (expression) => {
  expect(() => calculate(expression)).toThrow(/Calcul/);
});

test.each([
  [question('- [ ] a\n- [ ] b'), 9, /pas de bonne réponse/],
  [question('- [x] a\n- [ ] a'), 13, /deux fois/],
  [question('- [ ] a\n- [x] Toutes les réponses ci-dessus'), 13, /mélangés/],
  [`${question('- [x] a\n- [ ] b')} La réponse B est fausse.`, 9, /La réponse B/],
  [question('Rien'), 9, /pas de réponse/],
  [question('Réponse : $\\frac12$'), 12, /illisible/],
  [question('Réponse : 5\nCalcul : `2 + 2`'), 13, /donne 4/],
  [question('Réponse : 2e-19\nCalcul : `1e-19`'), 13, /donne 1e-19/],
  [question('Réponse : 2/4\nForme : fraction'), 13, /irréductible/],
  [`${question('Réponse : 1')}\n## q1\nEt ?\nRéponse : 2\n> Oui`, 15, /sert déjà, ligne 9/],
  ['a\n# Quiz\n## q1\nCombien ?\nRéponse : 1', 9, /explication/],
  [exercise('Écris `[[a]]`.'), 9, /pas de solution/],
  [exercise('Complète.\n\n[[a]] et $x = [[3]]$'), 12, /dans une formule/],
  [exercise('Complète.\n\n[[a|]]'), 12, /de 1 à 80/],
  [exercise('Range.\n\n1. seul'), 9, /de 2 à 12/],
])('reports %j', async (body, line, message) => {
  expect((await compile(body)).problems).toMatchObject([{ line, message: expect.stringMatching(message) }]);
});

test('reads blanks right under their instruction, with no markup inside them', async () => {
  const { exercises } = await compiled(
    exercise('Remplis.\n[[a*b|b*a]], `[[1]]`, **[[t[0]]]** et [[__init__]]\nStrict : casse'),
  );
  expect(exercises.items[0]).toMatchObject({
    prompt: 'Remplis.',
    text: '<blank/>, <c>[[1]]</c>, <b><blank/></b> et <blank/>',
    blanks: [['a*b', 'b*a'], ['t[0]'], ['__init__']].map((accepted) => ({ accepted, strict: 'case' })),
  });
});

test('an edit changes the version of its own part only', async () => {
  const [before, after] = [await compiled(question('Réponse : 1')), await compiled(question('Réponse : 2'))];
  expect(after.course.version).toBe(before.course.version);
  expect(after.pool.version).not.toBe(before.pool.version);
});

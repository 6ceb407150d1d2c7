import { expect, test } from 'vitest';
import { typography } from './typography';

test.each([
  [`Il dit : "c'est vrai"...`, 'Il dit~: «~c’est vrai~»…'],
  ['Pourquoi? Voilà ; enfin !', 'Pourquoi^? Voilà^; enfin^!'],
  ['« le "roi" »', '«~le “roi”~»'],
  ['25000 soldats, 10000 habitants, 1 500 km, 12 %', '25^000 soldats, 10^000 habitants, 1^500~km, 12~%'],
])('typesets %s', (typed, shown) => {
  expect(typography(typed).replaceAll('\u00A0', '~').replaceAll('\u202F', '^')).toBe(shown);
});

test.each(['en 1789', 'en 1914 300 soldats', '10:30', 'a:b', 'n! vaut', '3,14159265', '101101 en binaire'])(
  'leaves %s alone',
  (text) => {
    expect(typography(text)).toBe(text);
  },
);

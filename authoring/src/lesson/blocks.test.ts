import { symlinkSync } from 'node:fs';
import { plainText } from '@pupitre/core';
import { expect, test } from 'vitest';
import { compile, compiled, folderWith, lessonText } from '../../test/lessons';
import { compileLesson } from '../compile';

const blocksOf = async (body) => (await compiled(body)).course.blocks;

test.each([
  'À 10:30, a:b et x :y',
  '~5 ou ~6~',
  'a <b et c> d & e',
  'www.a.fr <https://a.fr>',
  '[AB](d) et [[1,2],[3]]',
])('keeps %s as text', async (text) => {
  expect(plainText((await blocksOf(text))[0].text).replace(/\s/g, ' ')).toBe(text);
});

test('reads bars in the formulas of a table, and brackets in those of a title', async () => {
  expect(await blocksOf(':::exemple[Sur $[0;1[$]\n| $|x|$ | `a|b` |\n|---|---|\n| 5 $ | 6 $ |\n:::')).toEqual(
    [
      {
        type: 'keyBox',
        variant: 'exemple',
        text: 'Sur <m>[0;1[</m>',
        blocks: [
          {
            type: 'table',
            rows: [
              ['<m>|x|</m>', '<c>a|b</c>'],
              ['5\u00A0$', '6\u00A0$'],
            ],
          },
        ],
      },
    ],
  );
});

test.each([
  ["**parce qu'**il pleut", '<b>parce qu’</b>il pleut'],
  ["l'**agent** arrive", 'l’<b>agent</b> arrive'],
])('parses emphasis next to the elision in %s', async (source, expectedText) => {
  expect((await blocksOf(source))[0].text).toBe(expectedText);
});

test('sets a one-line $$ formula apart', async () => {
  expect((await blocksOf('Donc\n$$x$$\net voilà')).map(({ type }) => type)).toEqual([
    'paragraph',
    'formula',
    'paragraph',
  ]);
});

test('keeps verses, nested lists and code, and shows a named block again', async () => {
  const code = { type: 'code', language: 'python', text: `if a : \n    b = "l'x" * 10000` };
  expect(
    await blocksOf(`Un\ndeux\n\n- a\n  - b\n\n::voir{#c}\n\n\`\`\`python {#c}\n${code.text}\n\`\`\``),
  ).toEqual([{ type: 'paragraph', text: 'Un\ndeux' }, { type: 'list', items: ['a\n•\u00A0b'] }, code, code]);
});

test.each([
  ['a\n\n$\\foo$', 9, /\\foo est inconnue/],
  ['Soit $x un nombre', 7, /reste seul/],
  ['De 5 $ à 6 $ le kilo', 7, /dollar/],
  ['x<sup>2</sup>', 7, /HTML/],
  [':::retenir\na', 7, /pas fermé/],
  [':::astuce\na\n:::', 7, /inconnu/],
  ['::: retenir', 7, /Encadré mal écrit/],
  ['| a |\n|---|\n| 1 | 2 |', 9, /2 case/],
  ['::voir{#absent}', 7, /absent/],
  [':::document{#d}\n::voir{#d}\n:::', 8, /lui-même/],
  ['a\n# Annexe\nb', 8, /Section « Annexe » inconnue/],
  ['```figure\nid: f\ntype: frise\n```', 8, /alt/],
  ['```figure\nid: f\nalt: a : b\n```', 9, /YAML/],
  ['a\n# Vidéo\n## Scène\n> Donc $x$ = 5 cm', 10, /« \$ = cm »/],
])('reports %j', async (body, line, message) => {
  expect(await compile(body)).toMatchObject({
    lesson: null,
    problems: [{ line, message: expect.stringMatching(message) }],
  });
});

test('takes a drawing from inside the content folder only', async () => {
  const svg = '<svg viewBox="0 0 9 9"><rect width="9" height="9"/></svg>';
  const names = ['in', '../out', 'link'];
  const lessons = names.map((name, index) => [`content/${index}.md`, lessonText(`![Un carré](${name}.svg)`)]);
  const at = folderWith({ 'out.svg': svg, 'content/in.svg': svg, ...Object.fromEntries(lessons) });
  symlinkSync(at('out.svg'), at('content/link.svg'));
  const [inside, ...outside] = await Promise.all(lessons.map(([name]) => compileLesson(at(name))));
  expect(Object.values(inside.lesson.course.assets.figures)).toMatchObject([{ alt: 'Un carré', width: 9 }]);
  for (const { problems } of outside) expect(problems[0].message).toMatch(/dossier des leçons/);
});

test('a script pairs blocks with their narration, and counts its pauses', async () => {
  const { video } = await compiled(
    'a\n# Vidéo\n## Un\nA\n\nB\n\n> un deux\n> trois\n\n::pause\n\n> quatre cinq',
  );
  expect(video.scenes[0].steps).toMatchObject([
    { blocks: [{ text: 'A' }, { text: 'B' }], narration: 'un deux trois' },
    { kind: 'pause' },
    { blocks: [], narration: 'quatre cinq' },
  ]);
  expect(video.estimatedSeconds).toBe(24);
});

test('a lesson may bring its own video and captions', async () => {
  const film = Buffer.alloc(120);
  film.write('\0\0\0\bftyp\0\0\0lmvhd');
  film.writeUInt32BE(1000, 28);
  film.writeUInt32BE(90_000, 32);
  const own = (name) => lessonText(`a\n# Vidéo\n::video{fichier="${name}.mp4" sous-titres="a.vtt"}`);
  const at = folderWith({
    'a.md': own('a'),
    'b.md': own('b'),
    'a.mp4': film,
    'b.mp4': 'no',
    'a.vtt': 'WEBVTT\n\n00:00.000 --> 00:01.000\nBonjour',
  });
  expect((await compileLesson(at('a.md'))).lesson.video).toMatchObject({
    videoFile: at('a.mp4'),
    captionsFile: at('a.vtt'),
    estimatedSeconds: 90,
  });
  expect((await compileLesson(at('b.md'))).problems[0].message).toMatch(/MP4/);
});

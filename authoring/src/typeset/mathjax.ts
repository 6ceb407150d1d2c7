// Typesets one TeX formula with MathJax.
import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js';
import { MathJaxNewcmFont } from '@mathjax/mathjax-newcm-font/js/svg.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import { AuthorError } from '../problems';
import { flatten, type FlatFormula } from './flatten';

// Named one by one so that a bundler finds them. A sign of any other range is reported to the author.
const FONT_RANGES: Record<string, () => Promise<unknown>> = {
  accents: () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/accents.js'),
  arrows: () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/arrows.js'),
  calligraphic: () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/calligraphic.js'),
  'double-struck': () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/double-struck.js'),
  fraktur: () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/fraktur.js'),
  latin: () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/latin.js'),
  'latin-b': () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/latin-b.js'),
  'latin-i': () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/latin-i.js'),
  math: () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/math.js'),
  monospace: () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/monospace.js'),
  'sans-serif': () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/sans-serif.js'),
  script: () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/script.js'),
  shapes: () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/shapes.js'),
  symbols: () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/symbols.js'),
  'symbols-b-i': () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/symbols-b-i.js'),
  variants: () => import('@mathjax/mathjax-newcm-font/js/svg/dynamic/variants.js'),
};

const MACROS = {
  ...Object.fromEntries([...'NZDQRC'].map((set) => [set, `\\mathbb{${set}}`])),
  llbracket: '\\mathopen{⟦}',
  rrbracket: '\\mathclose{⟧}',
  euro: '\\text{€}',
  degree: '^\\circ',
};

const ADVICE: [RegExp, string][] = [
  [/^Undefined control sequence (.+)/, 'la commande $1 est inconnue'],
  [/^Unknown environment (.+)/, 'l’environnement $1 est inconnu'],
  [/^Missing argument for (.+)/, 'il manque un argument à $1'],

  [/.*\\(left|right).*/, 'chaque \\left demande un délimiteur et un \\right'],
  [/.*\\(begin|end).*/, 'chaque \\begin demande le \\end du même nom'],
  [/.*(script|exponent).*/i, 'un indice ou un exposant est vide ou doublé ; ajoutez des accolades'],
  [/.*brace.*/i, 'une accolade n’a pas sa paire'],
  [/^(.+) allowed only in math mode/, 'sortez $1 de \\text{…}'],
  [/^Misplaced (.+)/, '$1 est mal placé'],
  [/.+/, 'vérifiez sa syntaxe TeX ($&)'],
];

function refuse(_: unknown, { message }: { message: string }): never {
  const advice = ADVICE.find(([pattern]) => pattern.test(message));
  throw new AuthorError(advice ? message.replace(...advice) : message);
}

mathjax.asyncLoad = async (file: string) => FONT_RANGES[file.replace(/^.*\/|\.js$/g, '')]?.();
const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
MathJaxNewcmFont.addExtension(MathJaxMhchemFontExtension);

const page = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams', 'boldsymbol', 'cancel', 'configmacros', 'mhchem', 'textmacros'],
    macros: MACROS,
    formatError: refuse,
  }),
  OutputJax: new SVG({ fontData: MathJaxNewcmFont, fontCache: 'none', linebreaks: { inline: false } }),
  compileError: (_page: unknown, _math: unknown, error: Error) => {
    throw error;
  },
});

export async function typeset(tex: string): Promise<FlatFormula> {
  const container = (await mathjax.handleRetriesFor(() =>
    page.convert(tex, { display: false }),
  )) as LiteElement;
  return flatten(adaptor.firstChild(container) as LiteElement);
}

// Adapts TeX as French authors type it.

/** The text of a formula that is only a number, which needs no drawing. */
export function plainNumber(tex: string): string | null {
  const text = tex
    .replace(/\{,\}/g, ',')
    .replace(/\\[, ;]|~/g, ' ')
    .replace(/\\%/g, '%');
  return /^[-+−]?\d+( \d{3})*(,\d+)?( ?%)?$/.test(text) ? text.replace('-', '−') : null;
}

const CHEMISTRY_OR_NUMBERS = /\\(?:ce|pu)\{(?:[^{}]|\{[^{}]*\})*\}|\d+(?:,\d+)+/g;

/** A decimal comma takes no space after it, and `%` is a percentage, not the start of a comment. */
export const frenchTex = (tex: string): string =>
  tex
    .replace(CHEMISTRY_OR_NUMBERS, (match) => match.replace(/^(\d+),(\d+)$/, '$1{,}$2'))
    .replace(/(?<![\d^_])\d{1,3}(?: \d{3})+(?!\d)/g, (number) => number.replace(/ /g, '\\,'))
    .replace(/(?<!\\)%/g, '\\%');

export const inlineKey = (tex: string): string => tex.trim().replace(/\s+/g, ' ');

/** The key of a formula shown on its own line, where `\\` starts a new row. */
export function displayKey(tex: string): string {
  const key = inlineKey(tex).replace(/\{(align|gather)\*?\}/g, '{$1ed}');
  const rows = key.includes('&') ? 'aligned' : 'gathered';
  const bare = key.includes('\\\\') && !key.includes('\\begin');
  return `\\displaystyle ${bare ? `\\begin{${rows}}${key}\\end{${rows}}` : key}`;
}

const SIGNS: Record<string, string> = {
  '^2': '²',
  '^3': '³',
  '\\times': '×',
  '\\div': '÷',
  '\\pi': 'π',
  '\\approx': '≈',
  '\\,': ' ',
  '\\ln': 'ln',
  '\\cos': 'cos',
  '\\sin': 'sin',
  '\\Delta': 'Δ',
  '{,}': ',',
};

/** A formula for places that show only text: itself when simple, else an ellipsis. */
export function texAsText(tex: string): string {
  const text = tex
    .replace(/\\(?:ce|text|mathrm)\{([^{}]*)\}/g, '$1')
    .replace(/\^\d|\\[a-z]+|\\,|\{,\}/gi, (sign) => SIGNS[sign] ?? sign);
  return /[\\{^_]/.test(text) ? '…' : text;
}

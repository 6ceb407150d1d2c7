// French numbers and punctuation, and the few marks that a label may carry.
export interface Run {
  text: string;
  mark?: 'sub' | 'sup' | 'vec' | 'bar';
}

// `min2` leaves four digits together, so that years take no separator.
const FRENCH = new Intl.NumberFormat('fr-FR', { maximumSignificantDigits: 12, useGrouping: 'min2' });

export const formatNumber = (value: number) =>
  FRENCH.format(value || 0)
    .replace('-', '−')
    .replaceAll('\u202f', '\u00a0');

export const typeset = (text: string) =>
  text
    .trim()
    .replace(/(?<=\p{L})'(?=\p{L}{2}|\p{Ll})/gu, '’')
    .replace(/(?<=^|[\s([{=;])-(?=[\d∞π√])/g, '−')
    .replace(/ (?=[:;!?%»€])|(?<=«) |(?<=\d) (?=\d{3}\b)/g, '\u00a0');

// A bare index follows a one-letter symbol, so that a name such as `id_client` stays whole.
const MARKS =
  /(\\(?:vec|bar)\{[^}]*\}|[_^]\{[^}]*\}|(?<!\p{Ll}{2}|\p{Lu}{3}|^|\s)_[\p{L}\d]+|(?<=\S)\^[−+]?[\p{L}\d]+)/u;

export function splitRuns(line: string): Run[] {
  return line
    .split(MARKS)
    .map((part, index): Run => {
      if (index % 2 === 0) return { text: part };
      const text = part.replace(/^(\\vec|\\bar|_|\^)\{?|\}$/g, '');
      if (part.startsWith('\\')) return { text, mark: part.startsWith('\\vec') ? 'vec' : 'bar' };
      return { text, mark: part.startsWith('_') ? 'sub' : 'sup' };
    })
    .filter((run) => run.text);
}

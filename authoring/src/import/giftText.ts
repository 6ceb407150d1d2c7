// Turns Moodle's plain, HTML or Markdown texts into ours.
import type { TextFormat } from 'gift-pegjs';
import { compile, type FormatCallback } from 'html-to-text';
import { AuthorError } from '../problems';
import { asMarkdown } from './writeItem';

const SIGNS = '0123456789+-−nerm';

/** Without this, 10<sup>3</sup> would read 103. */
const shifted =
  (small: string, mark: string): FormatCallback =>
  (element, walk, builder) => {
    builder.pushWordTransform((word) => {
      const signs = [...word].map((sign) => small[SIGNS.indexOf(sign)]);
      return signs.every(Boolean) ? signs.join('') : `${mark}(${word})`;
    });
    walk(element.children, builder);
    builder.popWordTransform();
  };

const fromHtml = compile({
  wordwrap: false,
  formatters: { sup: shifted('⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻ⁿᵉʳᵐ', '^'), sub: shifted('₀₁₂₃₄₅₆₇₈₉₊₋₋ₙ', '_') },
  selectors: [
    { selector: 'sup', format: 'sup' },
    { selector: 'sub', format: 'sub' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

export function plainOf({ format, text }: TextFormat): string {
  // Moodle's own format is text in which a few tags are honoured.
  const isHtml =
    format === 'html' ||
    (format === 'moodle' && /<\/(b|i|u|p|em|strong|su[bp]|span|table)>|<br ?\/?>|<img /.test(text));
  if (
    isHtml
      ? /<(img|audio|video|iframe|svg|table|object)\b/i.test(text)
      : format === 'markdown' && /!\[.*\]\(/.test(text)
  ) {
    throw new AuthorError(
      'Cette question contient une image, un média ou un tableau, à refaire dans la leçon.',
    );
  }
  return (isHtml ? fromHtml(text) : text).trim();
}

const FORMULA = /(\$\$.+?\$\$|\\\(.+?\\\)|\\\[.+?\\\])/s;
const INLINE_MARKUP = /(`[^`\n]+`|\*\*?[\p{L}\d][\p{L}\d '’,.-]*\*\*?|\b_[^_\n]+_\b)/u;

export function markdownOf(source: TextFormat | null | undefined): string {
  if (!source) return '';
  const prose = (text: string) =>
    source.format === 'markdown'
      ? text
          .split(INLINE_MARKUP)
          .map((piece, index) => (index % 2 ? piece : asMarkdown(piece)))
          .join('')
      : asMarkdown(text);
  return plainOf(source)
    .split(FORMULA)
    .map((piece, index) => (index % 2 ? `$${piece.slice(2, -2).trim().replace(/\s+/g, ' ')}$` : prose(piece)))
    .join('');
}

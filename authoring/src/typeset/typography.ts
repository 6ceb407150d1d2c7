// French typography for text typed with plain spaces, apostrophes and quotes.
const NO_BREAK = '\u00A0';
const NARROW = '\u202F';
const UNIT = String.raw`(?:[%‰€$]|°[CF]|(?:[kcdmµμnMG]?(?:m|g|L|s|W|Wh|J|V|Hz|Pa|mol|Ω)|mA|[kMGT]o|ha|h|min|N)(?![\p{L}’]))`;
const BEFORE_UNIT = new RegExp(String.raw`(\d) (?=${UNIT})`, 'gu');
const COUNTS_SOMETHING = new RegExp(
  String.raw`^\s(?:${UNIT}|(?!dans|sous|vers|puis|mais|alors)\p{L}{2,}s\b)`,
  'u',
);

/** Decimals and codes are left alone. Four digits may be a year, and a run of 0 and 1 may be binary unless it counts something. */
function groupThousands(digits: string, index: number, text: string): string {
  if (/(?:[#/]|\d[.,]|(?:postal|n°|\bport)\s)$/.test(text.slice(Math.max(0, index - 8), index)))
    return digits;
  const end = index + digits.length;
  if (/^[01]+$/.test(digits) && !COUNTS_SOMETHING.test(text.slice(end, end + 30))) return digits;
  return digits.replace(/\B(?=(\d{3})+$)/g, NARROW);
}

const punctuate = (text: string) =>
  text
    .replace(/[ \t]{2,}|\t/g, ' ')
    .replaceAll("'", '’')
    .replaceAll('...', '…')
    .replace(/«[^«»]*»/g, (quotation) => quotation.replace(/"([^"]+)"/g, '“$1”'))
    .replace(/"(?<!\d")([^"]+)"/g, '«$1»')
    .replace(/«[^\S\n]*/g, `«${NO_BREAK}`)
    .replace(/[^\S\n]?»/g, `${NO_BREAK}»`)
    // A missing space is added only after a word: not in `10:30`, `a:b` or `n!`.
    .replace(/[:;!?](?<=[a-zà-öø-œ]{2}.)(?=[!?]*(?:\s|$))/gi, ' $&')
    .replaceAll(' :', `${NO_BREAK}:`)
    .replace(/ ([;!?])/g, `${NARROW}$1`)
    .replace(/\b(av\.|apr\.|n°) /g, `$1${NO_BREAK}`);

const spaceNumbers = (text: string) =>
  text
    .replace(/\b[1-9]\d{4,17}\b/g, groupThousands)
    .replace(/\b\d{1,3}(?: \d{3})+(?!\d)/g, (number) => number.replaceAll(' ', NARROW))
    .replace(BEFORE_UNIT, `$1${NO_BREAK}`);

export const typography = (text: string): string => punctuate(/\d/.test(text) ? spaceNumbers(text) : text);

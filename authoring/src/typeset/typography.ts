// French typography for text typed with plain spaces, apostrophes and quotes.
const NO_BREAK = '\u00A0';
const NARROW = '\u202F';
const UNIT = String.raw`(?:[%‰€$]|°[CF]|(?:[kcdmµμnMG]?(?:m|g|L|s|W|Wh|J|V|Hz|Pa|mol|Ω)|mA|[kMGT]o|ha|h|min|N)(?![\p{L}’]))`;
const BEFORE_UNIT = new RegExp(String.raw`(?<=\d) (?=${UNIT})`, 'gu');
const COUNTS_SOMETHING = new RegExp(
  String.raw`^\s(?:${UNIT}|(?!dans|sous|vers|puis|mais|alors)\p{L}{2,}s\b)`,
  'u',
);

/** Four digits may be a year, and a run of 0 and 1 may be binary unless it counts something. */
function groupThousands(digits: string, index: number, text: string): string {
  const end = index + digits.length;
  if (/^[01]+$/.test(digits) && !COUNTS_SOMETHING.test(text.slice(end, end + 30))) return digits;
  return digits.replace(/\B(?=(\d{3})+$)/g, NARROW);
}

export const typography = (text: string): string =>
  text
    .replace(/[ \t]+/g, ' ')
    .replace(/'/g, '’')
    .replace(/\.\.\./g, '…')
    .replace(/«[^«»]*»/g, (quotation) => quotation.replace(/"([^"]+)"/g, '“$1”'))
    .replace(/(?<!\d)"([^"]+)"/g, '«$1»')
    .replace(/«[^\S\n]*/g, `«${NO_BREAK}`)
    .replace(/[^\S\n]?»/g, `${NO_BREAK}»`)
    .replace(/ (?=:)|(?<=\p{L}{2})(?=:(?:\s|$))/gu, NO_BREAK)
    .replace(/ (?=[;!?])|(?<=\p{L}{2})(?=[;!?]+(?:\s|$))/gu, NARROW)
    .replace(/(?<![\p{L}\d#_/]|\d[.,]|(?:postal|n°|port)\s)[1-9]\d{4,17}(?![\p{L}\p{N}_])/gu, groupThousands)
    .replace(/(?<![\p{L}\d])\d{1,3}(?: \d{3})+(?!\d)/gu, (number) => number.replace(/ /g, NARROW))
    .replace(BEFORE_UNIT, NO_BREAK)
    .replace(/(?<=\b(?:av|apr)\.) (?=J)|(?<=\bn°) /g, NO_BREAK);

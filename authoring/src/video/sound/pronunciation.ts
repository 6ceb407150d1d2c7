// Respells French words that espeak-ng mispronounces. Each respelling is phonetic, so it suits other voices too.
export const buildWordPattern = (pattern: string, flags = 'gu') =>
  new RegExp(`(?<![\\p{L}\\d])(?:${pattern})(?![\\p{L}\\d’'])`, flags);

/** Stems that make espeak-ng switch to English, wherever they occur in a word. */
const STEM_RESPELLINGS: Record<string, string> = {
  anthrop: 'antrop',
  enthousias: 'entousias',
  éthan: 'étan',
  éthiop: 'étiop',
  ethn: 'etn',
  labyrinth: 'labirint',
  lipid: 'lippid',
  lithe: 'lite',
  lithium: 'littiome',
  lithosph: 'litosph',
  mycorhiz: 'mikauris',
  myth: 'mit',
  pythagor: 'pitagor',
  rithm: 'ritm',
  rythm: 'ritm',
  thiocyan: 'tiocyan',
};

const WORD_RESPELLINGS: Record<string, string> = {
  alfred: 'alfrède',
  arthur: 'artur',
  bergson: 'berksonne',
  bipédie: 'bippédie',
  bovary: 'bovari',
  calife: 'kaliffe',
  danemark: 'danemarque',
  dos: 'dô',
  drancy: 'dranci',
  emprunts: 'emprun',
  ethos: 'étosse',
  ferry: 'ferri',
  jury: 'juri',
  khwarizmi: 'kouarizmi',
  kiev: 'kiève',
  léry: 'léri',
  luther: 'lutère',
  maghreb: 'magrèbe',
  malthus: 'maltusse',
  pathos: 'patosse',
  ponty: 'ponti',
  shoah: 'choa',
  thêta: 'têta',
  thiérache: 'tiérache',
  thionville: 'tiyonville',
  thylakoïde: 'tilakoïde',
  thylakoïdes: 'tilakoïde',
  uplet: 'u-plaît',
  uplets: 'u-plaît',
  valéry: 'valéri',
  weil: 'veille',
  westphalie: 'vestfalie',
};

/** Read letter by letter, unlike acronyms such as ONU or OTAN. */
const INITIALISMS =
  'ADP API ARN ATP CEE CNR COD COI EMC FLN FMI GES GPRF IA IDH IST IVG OMC OMS OSPF PIB RDA RFA SES SI UE URSS ZEE';

const NUMBER =
  '\\d+|zéro|un|deux|trois|quatre|cinq|six|sept|huit|neuf|dix|onze|douze|treize|quatorze|quinze|seize|vingts?|trente|quarante|cinquante|soixante|cents?|mille';
// "a" and "y" are excluded because they are also words: "il n’y a plus un bruit".
const VARIABLE = '[b-xz]|ixe|bé|cé|pi|alpha|bêta';
const LEFT_OPERAND = `${NUMBER}|${VARIABLE}|carré|cube|prime|grec|demi|tiers|quarts?|\\p{L}+ièmes?|(?<!(?:n[’']|\\by |\\ben ))a`;
const RIGHT_OPERAND = `${NUMBER}|${VARIABLE}|a|y|racine|moins`;

/** The contexts in which the final s of "plus" is pronounced: an addition, a sign, or the end of "de plus". */
const VOICED_PLUS = buildWordPattern(
  [
    `(?<=(?<![\\p{L}\\d])(?:${LEFT_OPERAND}),? )plus(?= (?:${RIGHT_OPERAND})(?![\\p{L}’']))`,
    '(?<=\\b(?:de|en|fois|peu|beaucoup|toujours) )plus(?= ?[.,;:!?])',
    '(?<=\\b(?:signe|borne|pôle) )plus(?= ?[.,;:!?]| (?:et|ou|à|vers|devant) )',
    `(?<=\\bau )plus(?= (?:${NUMBER})(?!\\p{L}))`,
    "plus(?= l[’']infini| ou moins)",
  ].join('|'),
  'giu',
);

/** The compass point, as opposed to the verb. */
const EAST = buildWordPattern(
  [
    "(?<=(?<!\\p{L})(?:[Àà]|[Dd]e|[Vv]ers|[Pp]ar|[Dd]ans|[Dd]epuis|puis) l[’'])est",
    "(?<=\\p{L}[ ’'-])Est",
    '[Ee]st(?=-[Oo]uest)',
  ].join('|'),
);

const STEM = new RegExp(Object.keys(STEM_RESPELLINGS).join('|'), 'giu');
const WORD = buildWordPattern(Object.keys(WORD_RESPELLINGS).join('|'), 'giu');
const INITIALISM = buildWordPattern(INITIALISMS.replaceAll(' ', '|'));

export const respellWords = (text: string): string =>
  text
    .replace(VOICED_PLUS, 'plusse')
    .replace(EAST, 'èste')
    .replace(INITIALISM, (letters) => [...letters].join('.'))
    .replace(WORD, (word) => WORD_RESPELLINGS[word.toLowerCase()] ?? word)
    .replace(STEM, (stem) => STEM_RESPELLINGS[stem.toLowerCase()] ?? stem);

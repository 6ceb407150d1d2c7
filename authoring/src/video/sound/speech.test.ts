import { expect, it } from 'vitest';
import { readCaptions } from '../encode/ownVideo';
import { captionSentence, splitSentences } from './captions';
import { spokenFrench } from './spokenFrench';
import { commandVoice } from './voice';

it.each([
  ['au XIXe siècle', 'au dix-neuvième siècle'],
  ['du XIᵉ au XXIe siècle', 'du onzième au vingt et unième siècle'],
  ['la Ire, la IVe et la Ve République', 'la première, la quatrième et la cinquième République'],
  ['Louis\u00a0XIV, François Ier et Élisabeth II', 'Louis quatorze, François premier et Élisabeth deux'],
  ['à l’acte V, le 1er mai, en 2nde', 'à l’acte cinq, le premier mai, en seconde'],
  ['de 52 av.\u00a0J.-C. à 14 apr. J.-C.', 'de 52 avant Jésus-Christ à 14 après Jésus-Christ'],
  ['90 km/h, 1,5 m, 3 cm² et 1 h', '90 kilomètres par heure, 1,5 mètre, 3 centimètres carrés et une heure'],
  ['−3 °C ou -5', 'moins 3 degrés Celsius ou moins 5'],
  ['12\u202f000 € et 5 %', '12000 euros et 5 pour cent'],
  ['1914-1918', '1914 à 1918'],
  ['M. Jourdain et Mme Loisel', 'monsieur Jourdain et madame Loisel'],
  ['Pythagore, les algorithmes et Jules Ferry', 'pitagore, les algoritmes et Jules ferri'],
  ['le PIB et l’ONU', 'le P.I.B et l’ONU'],
  ['trois plus deux, a plus b, x² plus 1', 'trois plusse deux, a plusse b, x au carré plusse 1'],
  ['De plus, il tend vers plus l’infini.', 'De plusse, il tend vers plusse l’infini.'],
  ['À l’est, le bloc de l’Est', 'À l’èste, le bloc de l’èste'],
])('says %s as a teacher would', (written, spoken) => {
  expect(spokenFrench(written)).toBe(spoken);
});

it.each([
  'Ce vers. Vers l’Inde. Le chromosome X. De la Vie. Mes amis.',
  'En 1789 l’Assemblée, en 800 s’ouvre',
  'la Covid-19, vingt-deux',
  'Il n’y a plus un bruit, deux fois plus vite, les deux plus grands. Il ne bouge plus.',
  'Est-ce vrai ? Elle ne l’est pas.',
])('leaves "%s" alone', (text) => expect(spokenFrench(text)).toBe(text));

it('ends a sentence at a full stop, but not at an abbreviation', () => {
  const sentences = [
    'En 52 av. J.-C., César gagne.',
    'M. Jourdain dit : «\u00a0Oui\u202f!\u00a0»',
    'Place le point M.',
    'Et 3,5 ?',
  ];
  expect(splitSentences(sentences.join(' '))).toEqual(sentences);
});

it('cuts a long sentence at its commas into captions that follow one another', () => {
  const parts = [
    'Avec la peinture nécessaire pour couvrir les deux petits carrés,',
    'tu couvrirais exactement le grand.',
  ];
  const [first, second] = captionSentence(parts.join(' '), 10, 16);
  expect([first.text, second.text]).toEqual(parts);
  expect([first.start, first.end, second.end]).toEqual([10, second.start, 16]);
});

const nodeVoice = (header: string) =>
  commandVoice(
    `"${process.execPath}" -e "process.stdout.write('${header}','hex');process.stdin.pipe(process.stdout)"`,
  );

it('hands the text to the voice on its standard input, untouched', async () => {
  const text = '--help $(exit 1) `é`; "';
  const wavHeader =
    '52494646ffffffff57415645666d742010000000010001002256000044ac00000200100064617461ffffffff';
  expect(await nodeVoice(wavHeader)(text)).toEqual({ rate: 22_050, samples: Buffer.from(`${text}\n`) });
});

it('refuses a voice that does not answer with WAV', async () => {
  await expect(nodeVoice('')('Bonjour')).rejects.toThrow('16-bit mono WAV');
});

it('reads WebVTT as editors save it', async () => {
  const lines = [
    'WEBVTT',
    'Kind: captions',
    '',
    'NOTE relu',
    '',
    'intro',
    '00:01.000 --> 00:02.500 align:start',
    '<v Léa>Si <i>a</i> &lt; b,',
    'alors…',
    '',
    '00:01:00.000 --> 00:01:03.000',
    'Fin.',
    '',
  ];
  expect(await readCaptions(lines.join('\r\n'))).toEqual([
    { start: 1, end: 2.5, text: 'Si a < b, alors…' },
    { start: 60, end: 63, text: 'Fin.' },
  ]);
});

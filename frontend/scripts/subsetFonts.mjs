// Rebuilds assets/fonts from the font packages, keeping only the characters that the app draws.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const target = (name) => new URL(`../assets/fonts/${name}`, import.meta.url);
const span = (from, to) => String.fromCodePoint(...Array.from({ length: to - from + 1 }, (_, i) => from + i));

const TEXT = [
  span(0x20, 0x17f), // Latin
  span(0x391, 0x3c9), // Greek
  span(0x2009, 0x203a), // punctuation and thin spaces
  span(0x2070, 0x208e), // superscripts and subscripts
  span(0x2190, 0x2199), // arrows
  span(0x2200, 0x22c5), // mathematics
  '€ᵉʳᵈˢℓ⇒⇔✓\u2060',
].join('');

async function cut(source, name, characters, extensions) {
  const font = await readFile(require.resolve(source));
  for (const extension of extensions) {
    const targetFormat = extension === 'woff2' ? 'woff2' : 'sfnt';
    await writeFile(
      target(`${name}.${extension}`),
      await subsetFont(font, characters, { targetFormat, noLayoutClosure: true }),
    );
  }
}

const inter = {
  Regular: '400Regular',
  Italic: '400Regular_Italic',
  SemiBold: '600SemiBold',
  ExtraBold: '800ExtraBold',
};
for (const [name, face] of Object.entries(inter)) {
  await cut(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`, `Inter-${name}`, TEXT, ['ttf', 'woff2']);
}
await copyFile(require.resolve('@expo-google-fonts/inter/LICENSE_FONT'), target('LICENSE-Inter.txt'));

for (const [name, weight] of Object.entries({ Regular: 400, Bold: 700 })) {
  const source = `@fontsource/opendyslexic/files/opendyslexic-latin-${weight}-normal.woff2`;
  await cut(source, `OpenDyslexic-${name}`, TEXT, ['otf', 'woff2']);
}
await copyFile(require.resolve('@fontsource/opendyslexic/LICENSE'), target('LICENSE-OpenDyslexic.txt'));

const vendor = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const icons = Object.entries(require(`${vendor}/glyphmaps/Ionicons.json`))
  .filter(([name]) => !/^logo-|-sharp$/.test(name))
  .map(([, code]) => String.fromCodePoint(code));
await cut(`${vendor}/Fonts/Ionicons.ttf`, 'Ionicons', icons.join(''), ['woff2']);

// The fonts of videos and PDFs. All come from npm, so that every machine prints the same thing.
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

interface FontFile {
  role: 'Text' | 'Code' | 'Symbols';
  file: string;
  weight: string;
  style: 'normal' | 'italic';
}

function inter(face: string): FontFile {
  const file = resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`);
  return {
    role: 'Text',
    file,
    weight: face.slice(0, 3),
    style: face.endsWith('Italic') ? 'italic' : 'normal',
  };
}

const dejaVu = (role: FontFile['role'], name: string): FontFile => ({
  role,
  file: resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`),
  weight: '400',
  style: 'normal',
});

export const FONTS = [
  ...['400Regular', '600SemiBold', '700Bold', '800ExtraBold'].flatMap((face) => [
    inter(face),
    inter(`${face}_Italic`),
  ]),
  dejaVu('Code', 'DejaVuSansMono'),
  // For what Inter lacks: ℝ ∈ ⇌ ⩽.
  dejaVu('Symbols', 'DejaVuSans'),
];

/** Gives every text of a drawing these families, whatever it asked for. */
export const withFontFamilies = (svg: string, families: string): string =>
  svg
    .replace(/<[^>]+>/g, (tag) => tag.replace(/ font-family="[^"]*"|font-family:(?:&quot;|[^;"])*;?/g, ''))
    .replace('<svg', `<svg font-family="${families}"`);

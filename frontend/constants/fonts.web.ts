// The font files of the website, which are compressed.
import ionicons from '../assets/fonts/Ionicons.woff2';
import heavy from '../assets/fonts/Inter-ExtraBold.woff2';
import italic from '../assets/fonts/Inter-Italic.woff2';
import regular from '../assets/fonts/Inter-Regular.woff2';
import semibold from '../assets/fonts/Inter-SemiBold.woff2';
import dyslexicBold from '../assets/fonts/OpenDyslexic-Bold.woff2';
import dyslexic from '../assets/fonts/OpenDyslexic-Regular.woff2';
import { DYSLEXIC, INTER } from './typography';

export const APP_FONTS = {
  [INTER.regular]: regular,
  [INTER.italic]: italic,
  [INTER.semibold]: semibold,
  [INTER.heavy]: heavy,
  // Loaded under the family's own name, so that its full font is never asked for.
  ionicons,
};

export const DYSLEXIC_FONTS = { [DYSLEXIC.regular]: dyslexic, [DYSLEXIC.heavy]: dyslexicBold };

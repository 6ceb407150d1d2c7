// The font files of the phone apps.
import Ionicons from '@expo/vector-icons/Ionicons';
import heavy from '../assets/fonts/Inter-ExtraBold.ttf';
import italic from '../assets/fonts/Inter-Italic.ttf';
import regular from '../assets/fonts/Inter-Regular.ttf';
import semibold from '../assets/fonts/Inter-SemiBold.ttf';
import dyslexicBold from '../assets/fonts/OpenDyslexic-Bold.otf';
import dyslexic from '../assets/fonts/OpenDyslexic-Regular.otf';
import { DYSLEXIC, INTER } from './typography';

export const APP_FONTS = {
  [INTER.regular]: regular,
  [INTER.italic]: italic,
  [INTER.semibold]: semibold,
  [INTER.heavy]: heavy,
  ...Ionicons.font,
};

export const DYSLEXIC_FONTS = { [DYSLEXIC.regular]: dyslexic, [DYSLEXIC.heavy]: dyslexicBold };

// The browser's font size setting. react-native-web sizes text in px, which ignores it, so the theme applies it.
const DEFAULT_FONT_SIZE_PX = 16;

export const BROWSER_FONT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;

// Phones apply the system's font scale natively, so the theme adds none.
export const BROWSER_FONT_SCALE = 1;

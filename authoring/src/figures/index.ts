// Figures: a few lines of YAML become one SVG for the app, the PDF and the video.
export { cleanSvg } from './cleanSvg';
export { drawFigure } from './drawFigure';
export { FigureError } from './FigureError';

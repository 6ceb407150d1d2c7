// Figures: a few lines of YAML become one SVG for the app, the PDF and the video.
export { cleanSvg } from './cleanSvg';
export { drawFigure, type DrawnFigure } from './drawFigure';
export { FigureError } from './FigureError';

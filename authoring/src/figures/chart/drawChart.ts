// Draws a chart of data in the form that its author chose, with its legend and source.
import { drawLegend, drawSource, swatch } from '../drawing/legend';
import { HUES } from '../drawing/palette';
import { Sheet, type Drawing } from '../drawing/Sheet';
import { barOpacity, drawBars, drawLyingBars } from './bars';
import { parseChart } from './chartSpec';
import { drawDots } from './dots';
import { drawHistogram } from './histogram';
import { drawPie } from './pie';

const FORMS = {
  barres: drawBars,
  'barres-horizontales': drawLyingBars,
  histogramme: drawHistogram,
  lignes: drawDots,
  nuage: drawDots,
  secteurs: drawPie,
};

export function drawChart(source: unknown): Drawing {
  const chart = parseChart(source);
  const sheet = new Sheet();
  FORMS[chart.forme](sheet, chart);
  if (chart.series.length > 1 || (chart.forme !== 'secteurs' && !chart.y.titre)) {
    drawLegend(
      sheet,
      chart.series.flatMap(({ nom, couleur }) =>
        nom ? [{ text: nom, symbol: swatch(HUES[couleur].line, barOpacity(chart)) }] : [],
      ),
    );
  }
  drawSource(sheet, chart.source);
  return sheet.finish();
}

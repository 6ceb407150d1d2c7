// Keeps only the inert drawing of an author's own SVG: no script, link, animation or outside file.
import sanitize from 'sanitize-html';
import { FigureError } from './FigureError';

const MAX_LENGTH = 500_000;
const words = (names: string) => names.trim().split(/\s+/);

const TAGS = words(`svg g defs use symbol path rect circle ellipse line polyline polygon text tspan
  linearGradient radialGradient stop clipPath mask pattern marker`);
const PRESENTATION = words(`fill fill-opacity fill-rule stroke stroke-width stroke-opacity stroke-linecap
  stroke-linejoin stroke-dasharray stroke-dashoffset stroke-miterlimit opacity color display visibility
  font-family font-size font-weight font-style text-anchor letter-spacing stop-color stop-opacity
  clip-path clip-rule mask marker-start marker-mid marker-end`);
const GEOMETRY = words(`xmlns viewBox preserveAspectRatio id href transform d points x y dx dy x1 y1 x2 y2
  cx cy r rx ry fx fy width height offset gradientUnits gradientTransform patternUnits patternTransform
  clipPathUnits maskUnits markerUnits markerWidth markerHeight refX refY orient`);

/** Plain words and numbers, colour functions, and references to an element of the same file. */
const INERT_VALUE =
  /^(?:[\p{L}\d\s#%.,'"_+-]|(?<=rgba?|hsla?)\([\d\s%.,/]*\)|(?<=url)\(["']?#[\w.-]+["']?\))*$/u;

function keepLocal({
  'xlink:href': legacyLink,
  href = legacyLink,
  xmlns: _,
  ...rest
}: Partial<sanitize.Attributes>) {
  const kept: sanitize.Attributes = href?.startsWith('#') ? { href } : {};
  for (const [name, value = ''] of Object.entries(rest)) {
    if (!PRESENTATION.includes(name) || INERT_VALUE.test(value)) kept[name] = value;
  }
  return kept;
}

export function cleanSvg(source: string): { svg: string; width: number; height: number } {
  if (source.length > MAX_LENGTH) {
    throw new FigureError(`Ce fichier SVG dépasse ${MAX_LENGTH / 1000} ko : simplifiez le dessin.`);
  }
  let frame: number[] | undefined;
  const cleaned = sanitize(source, {
    allowedTags: TAGS,
    allowedAttributes: { '*': [...GEOMETRY, ...PRESENTATION, 'style'] },
    allowedStyles: { '*': Object.fromEntries(PRESENTATION.map((name) => [name, [INERT_VALUE]])) },
    nonTextTags: ['script', 'style', 'foreignObject', 'metadata', 'title', 'desc'],
    parser: { xmlMode: true },
    transformTags: {
      '*': (tagName, attributes) => {
        if (tagName === 'style') {
          throw new FigureError(
            'Ce SVG tient ses couleurs d’une feuille de style, que les téléphones n’affichent pas : exportez-le avec des « attributs de présentation ».',
          );
        }
        const attribs = keepLocal(attributes);
        if (tagName !== 'svg' || frame) return { tagName, attribs };
        const { width = '', height = '', viewBox = `0 0 ${width} ${height}` } = attribs;
        frame = viewBox
          .trim()
          .split(/[\s,]+/)
          .map((length) => Number(length.replace(/px$/, '')));
        const size = { viewBox: frame.join(' '), width: String(frame[2]), height: String(frame[3]) };
        return { tagName, attribs: { xmlns: 'http://www.w3.org/2000/svg', ...attribs, ...size } };
      },
    },
  });
  if (!frame) throw new FigureError('Ce fichier n’est pas un dessin SVG.');
  const [, , width = 0, height = 0] = frame;
  if (!(width > 0 && height > 0)) {
    throw new FigureError('Ce SVG n’indique pas sa taille : ajoutez-lui un attribut viewBox.');
  }
  return { svg: cleaned.slice(cleaned.indexOf('<svg'), cleaned.lastIndexOf('>') + 1), width, height };
}

// Reads YAML, and tells each mistake at its line.
import { isNode, LineCounter, parseDocument } from 'yaml';
import { z } from 'zod';
import type { Report } from '../problems';

export interface Yaml<T> {
  data: T;
  /** The line of the value at these keys, or of its nearest parent. */
  lineOf: (keys: readonly PropertyKey[]) => number;
}

const ADVICE: Record<string, string> = {
  DUPLICATE_KEY: 'cette clé est écrite deux fois',
  TAB_AS_INDENT: 'remplacez les tabulations par des espaces',
  BAD_DQ_ESCAPE: 'un texte qui contient « \\ » va entre guillemets simples',
};
const USUAL_ADVICE =
  'vérifiez l’alignement et les crochets, et mettez entre guillemets un texte qui contient « : » ou commence par un signe';

/** `offset` is the number of lines of the file above this YAML. */
export function parseYaml(source: string, offset: number, report: Report): Yaml<unknown> | null {
  const lineCounter = new LineCounter();
  const document = parseDocument(source, { lineCounter, prettyErrors: false, logLevel: 'error' });
  const lineAt = (position: number) => offset + lineCounter.linePos(position).line;
  const lineOf: Yaml<unknown>['lineOf'] = (keys) => {
    const node = document.getIn(keys, true);
    if (isNode(node) && node.range) return lineAt(node.range[0]);
    return keys.length ? lineOf(keys.slice(0, -1)) : offset + 1;
  };
  const [error] = [...document.errors, ...document.warnings];
  if (error) {
    report(lineAt(error.pos[0]), `YAML illisible : ${ADVICE[error.code] ?? USUAL_ADVICE}.`);
    return null;
  }
  try {
    return { data: document.toJS(), lineOf };
  } catch {
    report(offset + 1, 'YAML illisible : mettez entre guillemets un texte qui commence par « * ».');
    return null;
  }
}

const inFrench = z.locales.fr().localeError;

export function readYaml<T>(
  schema: z.ZodType<T>,
  source: string,
  offset: number,
  report: Report,
): Yaml<T> | null {
  const yaml = parseYaml(source, offset, report);
  if (!yaml) return null;
  const result = schema.safeParse(yaml.data, {
    error: (issue) => (issue.input === undefined || issue.input === null ? 'à renseigner' : inFrench(issue)),
  });
  if (result.success) return { ...yaml, data: result.data };
  for (const issue of result.error.issues) {
    const key = issue.path.findLast((step) => typeof step === 'string');
    const place =
      issue.code === 'unrecognized_keys' ? [...issue.path, ...issue.keys.slice(0, 1)] : issue.path;
    report(yaml.lineOf(place), `${key ? `« ${key} » : ` : ''}${issue.message}.`);
  }
  return null;
}

/** YAML reads a title such as 1789 as a number. */
export const wordsSchema = z.union([z.string().trim().min(1), z.number().transform(String)]);

export const ID = /^[a-z0-9][a-z0-9_-]{0,139}$/;
export const ID_ADVICE = 'utilisez seulement des minuscules sans accent, des chiffres et des tirets';
export const idSchema = wordsSchema.pipe(z.string().regex(ID, ID_ADVICE));

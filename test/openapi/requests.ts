// Makes requests from an OpenAPI document: a sound one for each route, and many spoilt copies of it.
import { randomUUID } from 'node:crypto';

interface Schema {
  type?: string;
  format?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface Operation {
  security: unknown[];
  parameters?: { in: string; name: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

type Fields = Record<string, unknown>;

export interface Input {
  path: Fields;
  query: Fields;
  body: unknown;
}

/** `known` gives, by field name, the values that have to exist or to follow a pattern. */
function sample(schema: Schema, known: Fields, name = ''): unknown {
  if (known[name] !== undefined) return known[name];
  if (schema.anyOf) return sample(schema.anyOf[0], known);
  if (schema.items) return [sample(schema.items, known)];
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([key, field]) => [key, sample(field, known, key)]),
    );
  }
  const plain: Fields = {
    uuid: randomUUID(),
    date: '2030-06-01',
    'date-time': new Date().toISOString(),
    integer: 1,
    boolean: false,
  };
  return schema.const ?? schema.enum?.[0] ?? plain[schema.format ?? schema.type ?? ''] ?? 'texte';
}

export function listRoutes(document: { paths?: object }) {
  return Object.entries(document.paths ?? {}).flatMap(([pattern, methods]) =>
    Object.entries<Operation>(methods).map(([method, { security, parameters = [], requestBody }]) => ({
      method: method.toUpperCase(),
      pattern,
      isPublic: security.length === 0,
      soundInput(known: Fields): Input {
        const fieldsIn = (place: string) =>
          Object.fromEntries(
            parameters
              .filter((field) => field.in === place)
              .map(({ name, schema }) => [name, sample(schema, known, name)]),
          );
        const body = requestBody && sample(requestBody.content['application/json'].schema, known);
        return { path: fieldsIn('path'), query: fieldsIn('query'), body };
      },
      address({ path, query }: Input) {
        const pairs = Object.entries(query).flatMap(([name, value]) =>
          [value ?? []].flat().map((item) => [name, String(item)]),
        );
        const filled = pattern.replace(/\{(\w+)\}/g, (_, name) =>
          encodeURIComponent(Buffer.from(String(path[name])).toString()),
        );
        return `${filled}?${new URLSearchParams(pairs)}`;
      },
    })),
  );
}

export type Route = ReturnType<typeof listRoutes>[number];

const WRONG_TYPES = [undefined, null, true, -1, 0.5, 2 ** 53, 'texte', [], [null, null], {}];
const WRONG_TEXTS = [
  '',
  '\0',
  '\ud800',
  'a'.repeat(5000),
  'constructor',
  `'; -- "{\\%_:*&<b>`,
  '../../package.json',
];
const WRONG_TIMES = ['0000-01-01', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];

/** Copies of a value with one field or item spoilt, at any depth. */
function spoilWithin(value: unknown): unknown[] {
  if (Array.isArray(value)) return [Array(500).fill(value[0]), ...spoil(value[0]).map((item) => [item])];
  if (typeof value !== 'object' || !value) return [];
  return Object.entries(value).flatMap(([key, field]) =>
    spoil(field).map((spoilt) => ({ ...value, [key]: spoilt })),
  );
}

function spoil(value: unknown): unknown[] {
  if (typeof value !== 'string') return [...WRONG_TYPES, ...spoilWithin(value)];
  return [...WRONG_TYPES, ...WRONG_TEXTS, ...(/^\d{4}-\d\d-/.test(value) ? WRONG_TIMES : [])];
}

export const spoiltCopies = (input: Input): Input[] => [
  ...spoilWithin(input.path).map((path) => ({ ...input, path: path as Fields })),
  ...spoilWithin(input.query).map((query) => ({ ...input, query: query as Fields })),
  ...(input.body ? spoil(input.body) : []).map((body) => ({ ...input, body })),
];

// Lists the source files of a bundle, as paths relative to the repository root.
import { readdirSync, readFileSync } from 'node:fs';
import { join, posix } from 'node:path';

export const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));

/** esbuild writes `inputs` relative to its working directory, which is `workspace`. */
export const listMetafileSources = (metafile: { inputs: object }, workspace: string): string[] =>
  Object.keys(metafile.inputs).map((input) => posix.join(workspace, input));

/** Metro writes `sources` relative to the repository root, with a leading slash. */
export const listSourceMapSources = (directory: string): string[] =>
  readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => readJson(join(directory, name)).sources)
    .map((source) => source.replace(/^\//, ''));

export const findDevSources = (sources: string[]): string[] =>
  sources.filter((source) => /^(node_modules\/@pupitre\/)?(dev|test)\//.test(source));

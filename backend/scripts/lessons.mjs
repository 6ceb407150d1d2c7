// Runs the `lessons` command from a throwaway bundle: a TypeScript loader doubles the time of checking a lesson.
import { build } from 'esbuild';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { externalizeLibraries } from './externalizeLibraries.mjs';

const backend = path.dirname(import.meta.dirname);
// Inside the backend, so that the bundle finds its libraries.
const cache = path.join(backend, 'node_modules/.cache');
mkdirSync(cache, { recursive: true });
const outdir = mkdtempSync(path.join(cache, 'lessons-'));
process.on('exit', () => rmSync(outdir, { recursive: true, force: true }));

await build({
  absWorkingDir: backend,
  entryPoints: { lessons: './src/cli/lessons.ts', inspectLesson: '../authoring/src/inspectLesson.ts' },
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  plugins: [externalizeLibraries(outdir)],
});
await import(pathToFileURL(path.join(outdir, 'lessons.mjs')).href);

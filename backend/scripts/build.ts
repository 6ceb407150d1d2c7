// Bundles the workspaces' TypeScript into backend/dist. Libraries stay in node_modules.
import { build, type Plugin } from 'esbuild';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, relative, resolve, sep } from 'node:path';

const AUTHORING = resolve('../authoring');

/** npm keeps some of authoring's libraries in that workspace: by name, dist would find another version. */
function seenFromDist(library: string, importer: string): string {
  const isNested = importer.startsWith(AUTHORING) && existsSync(join(AUTHORING, 'node_modules', library));
  return isNested ? relative('dist', createRequire(importer).resolve(library)).replaceAll(sep, '/') : library;
}

const leaveLibrariesOut: Plugin = {
  name: 'leave-libraries-out',
  setup: (bundler) =>
    bundler.onResolve({ filter: /^[^./]/ }, ({ path, importer }) =>
      path.startsWith('@pupitre/') ? null : { path: seenFromDist(path, importer), external: true },
    ),
};

await rm('dist', { recursive: true, force: true });
const { metafile } = await build({
  // inspectLesson is what the processes that typeset many lessons run.
  entryPoints: [
    './src/main.ts',
    './src/cli/lessons.ts',
    './src/cli/premium.ts',
    '../authoring/src/inspectLesson.ts',
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [leaveLibrariesOut],
  logLevel: 'info',
  metafile: true,
});
await writeFile('dist/meta.json', JSON.stringify(metafile));

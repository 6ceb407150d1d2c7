// An esbuild plugin that bundles the workspaces and leaves libraries in node_modules.
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative, resolve, sep } from 'node:path';

const AUTHORING_DIRECTORY = resolve(import.meta.dirname, '../../authoring');

/**
 * npm installs some of authoring's libraries inside that workspace. Those are imported by relative path, because their
 * name would resolve to another version from `outputDirectory`.
 * @param {string} outputDirectory
 * @returns {import('esbuild').Plugin}
 */
export const externalizeLibraries = (outputDirectory) => ({
  name: 'externalize-libraries',
  setup: (bundler) =>
    bundler.onResolve({ filter: /^[^./]/ }, ({ path: specifier, importer }) => {
      if (specifier.startsWith('@pupitre/')) return null;
      const isNested =
        importer.startsWith(AUTHORING_DIRECTORY) &&
        existsSync(join(AUTHORING_DIRECTORY, 'node_modules', specifier));
      if (!isNested) return { path: specifier, external: true };
      const relativePath = relative(outputDirectory, createRequire(importer).resolve(specifier));
      return { path: relativePath.replaceAll(sep, '/'), external: true };
    }),
});

// Bundles the workspaces' TypeScript into backend/dist. Libraries stay in node_modules.
import { build, type Plugin } from 'esbuild';
import { rm } from 'node:fs/promises';

const leaveLibrariesOut: Plugin = {
  name: 'leave-libraries-out',
  setup: (bundler) =>
    bundler.onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path.startsWith('@pupitre/') ? null : { external: true },
    ),
};

await rm('dist', { recursive: true, force: true });
await build({
  // inspectLesson is what the processes that typeset many lessons run.
  entryPoints: ['./src/main.ts', '../authoring/src/inspectLesson.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [leaveLibrariesOut],
  logLevel: 'info',
});

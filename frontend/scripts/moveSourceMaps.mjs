// Moves the source maps out of a web export, so that they are not served.
// Usage: moveSourceMaps.mjs EXPORT_DIRECTORY OUTPUT_DIRECTORY
import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

const [exportDirectory, outputDirectory] = process.argv.slice(2);

rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory);
for (const file of readdirSync(exportDirectory, { recursive: true })) {
  if (file.endsWith('.map')) renameSync(join(exportDirectory, file), join(outputDirectory, basename(file)));
}

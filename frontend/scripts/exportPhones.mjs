// Exports the production bundles for iOS and Android, with their source maps. It needs neither platform's SDK.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const options = [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  'dist/phones',
  '--source-maps',
];
// The Hermes compiler's Linux binary exists only for x64.
if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode');

execFileSync(process.execPath, [expoCli, 'export', ...options], { stdio: 'inherit' });

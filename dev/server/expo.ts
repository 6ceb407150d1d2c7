// Runs Expo's command line on the dev entry point, with no internet and no terminal needed.
import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export function runExpo(args: string[], env: Record<string, string | undefined>) {
  // Expo reads the page's template only from inside its own project.
  cpSync(new URL('../../frontend/public', import.meta.url), new URL('../public', import.meta.url), {
    recursive: true,
  });
  return spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
  });
}

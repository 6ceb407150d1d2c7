// The process's environment, completed by the .env file of the working folder.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { Environment } from './settings';

export function loadEnvironment(): Environment {
  const saved = existsSync('.env') ? parseEnv(new TextDecoder().decode(readFileSync('.env'))) : {};
  return { ...saved, ...process.env };
}

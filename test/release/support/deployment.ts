// Runs the production build through `npm start`, configured by environment variables only.
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { startInbox } from '../../../dev/inbox/inbox';
import { createTestDatabase } from '../../support/database';
import { freePort } from '../../support/freePort';
import { ROOT } from '../../support/processes';
import { copySampleContent } from '../../support/sampleContent';

type Settings = Record<string, string>;

const COMMAND_TIMEOUT_MS = 60_000;
const SETTING_NAMES = readFileSync(join(ROOT, '.env.example'), 'utf8').match(/(?<=^#)[A-Z_]+(?==)/gm) ?? [];

/** Every setting absent from `settings` is set to '', which means unset and overrides a developer's .env file. */
function createProcessOptions(settings: Settings) {
  const emptySettings = Object.fromEntries(SETTING_NAMES.map((name) => [name, '']));
  return { cwd: ROOT, env: { ...process.env, ...emptySettings, ...settings } };
}

/** Rejects with `code` and `stderr` when the exit code is not 0. */
export const runCommand = (command: string, args: string[], settings: Settings) =>
  promisify(execFile)(command, args, { ...createProcessOptions(settings), timeout: COMMAND_TIMEOUT_MS });

/** Creates what an operator provides: a database, an SMTP server, a content directory and their settings. */
export async function createDeployment() {
  const directory = await mkdtemp(join(tmpdir(), 'pupitre-release-'));
  const database = await createTestDatabase();
  const inbox = await startInbox(await freePort());
  const settings = {
    DATABASE_URL: database.url,
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'bonjour@pupitre.test',
    SUPPORT_EMAIL: 'aide@pupitre.test',
    CONTENT_DIR: join(directory, 'content'),
    MEDIA_DIR: join(directory, 'media'),
  };
  await copySampleContent(settings.CONTENT_DIR);

  async function remove() {
    await inbox.stop();
    await database.drop();
    await rm(directory, { recursive: true });
  }

  return { settings, inboxUrl: inbox.url, remove };
}

export async function createAddressSettings() {
  const port = await freePort();
  return { PORT: String(port), PUBLIC_URL: `http://localhost:${port}` };
}

export async function startServer(settings: Settings) {
  const address = await createAddressSettings();
  const url = address.PUBLIC_URL;
  const child = spawn('npm', ['start'], {
    ...createProcessOptions({ ...settings, ...address }),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  while (!(await fetch(`${url}/health`).catch(() => null))) {
    if (child.exitCode !== null) throw new Error(`npm start exited with code ${child.exitCode}.`);
    await setTimeout(100);
  }

  async function stop() {
    child.kill('SIGTERM');
    const [exitCode] = await exit;
    return { exitCode };
  }

  return { url, stop };
}

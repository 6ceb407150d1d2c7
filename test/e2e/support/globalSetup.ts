// Starts one backend for the whole run. Journeys stay apart by each having an account of their own.
import { fork } from 'node:child_process';
import { once } from 'node:events';

export default async function globalSetup() {
  const server = fork(new URL('serve.ts', import.meta.url), { execArgv: ['--import', 'tsx'] });
  const exited = once(server, 'exit');
  const [addresses] = await Promise.race([once(server, 'message'), exited.then(() => [])]);
  if (!addresses) throw new Error('The backend did not start: see above.');
  Object.assign(process.env, addresses);
  return async () => {
    server.disconnect();
    await exited;
  };
}

// One deployment with published lessons and one production server, shared by the tests of a run.
import { test as base } from '../../e2e/support/fixtures';
import { createDeployment, runCommand, startServer } from './deployment';

export { expect } from '@playwright/test';

interface WorkerFixtures {
  deployment: Awaited<ReturnType<typeof createDeployment>>;
  serverUrl: string;
}

export const test = base.extend<object, WorkerFixtures>({
  deployment: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const deployment = await createDeployment();
      try {
        await runCommand('node', ['backend/dist/lessons.js', 'publish'], deployment.settings);
        await provide(deployment);
      } finally {
        await deployment.remove();
      }
    },
    { scope: 'worker' },
  ],
  serverUrl: [
    async ({ deployment }, provide) => {
      // A worker would render every published video during the browser tests.
      const server = await startServer({ ...deployment.settings, RUN_WORKER: 'false' });
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

// Unit tests sit beside their code; API tests are in test/. Screens run under Jest and journeys under Playwright.
import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,authoring,backend,frontend,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/dist/**'],
    env: { TZ: 'Europe/Paris' },
    // The default leaves one core idle. The cap keeps the API tests within PostgreSQL's default max_connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

// Tests of the production builds, which `npm run test:release` creates first.
import { defineConfig } from '@playwright/test';
import e2eConfig from '../playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  globalSetup: undefined,
  workers: 1,
});

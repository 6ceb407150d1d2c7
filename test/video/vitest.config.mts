// The tests that need ffmpeg and the voice: `npm run test:video`.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/video/*.video.ts'],
    testTimeout: 600_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 500_000, interval: 100 } },
  },
});

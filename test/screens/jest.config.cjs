// Runs every screen test twice: under jest-expo's iOS preset and under its Android preset.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'sugar-high',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/support/setup.ts'],
  // Prebuilt CommonJS needs no transform.
  transformIgnorePatterns: ['/lib/commonjs/.*\\.js$', `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // Timeouts elapse in fake time, so the load of the machine cannot change a result.
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // On a cold cache, the first test of a file also pays for transforming React Native.
  testTimeout: 180_000,
};

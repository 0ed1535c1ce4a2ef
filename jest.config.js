const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  // The React Native presets resolve axios to its browser build, which needs a real XHR.
  '^axios$': require.resolve('axios'),
};

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
  'flatbush',
  'flatqueue',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
};

const createPlatformProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  // renderRouter fakes timers. Clearing a fake immediate with the real function stalls Node's queue.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{components,device}/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts', '<rootDir>/test/support/setupNative.ts'],
});

module.exports = {
  testTimeout: 120_000,
  // Each screen suite loads the whole app, so workers are replaced before they grow large.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{lib,dev}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

const { availableParallelism } = require('node:os');

/** One process hosts the APIs of all workers. */
const MAX_WORKER_COUNT = 4;

/** Dependencies that ship untranspiled code, by name prefix. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@rnmapbox',
  '@tamagui',
  'kdbush',
  'lucide-react-native',
  'make-plural',
  'standard-navigation',
  'supercluster',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // One more than the cores, because a test often waits for the app's next poll.
  maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  // Each test file loads the whole app, and a worker does not release all of it.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 90_000,
};

const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@rnmapbox',
  '@gluestack-ui',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'lucide-react-native',
];

function createProject(platform, testMatch) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@(dev|test)/(.*)$': '<rootDir>/$1/$2' },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first test of a file loads every route.
  testTimeout: 180_000,
  // The default, one less than the number of cores, leaves half of a two-core machine idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    createProject('ios', ['**/__tests__/*.test.ts?(x)']),
    // Only the native adapters differ by platform.
    createProject('android', ['**/adapters/**/__tests__/*.test.ts?(x)']),
  ],
};

// Tests run in the users' time zone. Workers inherit it from this process.
process.env.TZ = 'America/Sao_Paulo';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs/toolkit',
  'immer',
  'uqr',
];

function createProject(platform, ignoredPaths = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['<rootDir>/test/contract/', ...ignoredPaths],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // The default build needs XMLHttpRequest; the tests send real HTTP from Node.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  // The heap grows with each file, and on two cores a single process would run them all.
  workerIdleMemoryLimit: '1GB',
  // test/config checks both native projects itself, so it runs once.
  projects: [createProject('ios'), createProject('android', ['<rootDir>/test/config/'])],
};

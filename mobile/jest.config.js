// The workers inherit the time zone of the app's users.
process.env.TZ = 'Asia/Kolkata';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@formatjs',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch,
    setupFiles: [
      '<rootDir>/tests/setup/fetch-module.ts',
      '<rootDir>/tests/setup/native-mocks.ts',
      '<rootDir>/tests/setup/web-socket.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/setup/lifecycle.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|dev|tests)/(.*)$': '<rootDir>/$1/$2',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/tests/setup/start-server.ts',
  globalTeardown: '<rootDir>/tests/setup/stop-server.ts',
  testTimeout: 120_000,
  projects: [
    createProject('android', ['<rootDir>/**/*.test.ts?(x)']),
    createProject('ios', ['<rootDir>/tests/acceptance/*.test.tsx']),
  ],
};

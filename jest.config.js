const defineProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  // Metro follows this entry's `react-native` field. In its `main` build, gesture callbacks are not worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
});

const extensionProject = {
  displayName: 'extension',
  testEnvironment: 'jsdom',
  roots: ['<rootDir>/extension'],
};

module.exports = {
  projects: [defineProject('ios'), defineProject('android'), extensionProject],
  testTimeout: 60_000,
};

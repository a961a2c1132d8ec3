function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/src/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@?expo|@react-navigation|@notifee|nanoid|standard-navigation))',
    ],
  };
}

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000, maxWorkers: 2 };

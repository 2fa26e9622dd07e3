const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testRegex: `/__tests__/.*\\.(native|${platform})\\.test\\.tsx?$`,
  testMatch: null,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/__tests__/native-setup.js'],
  transform: {
    // The app stays with Babel, and so do React Native, which is written in Flow, and the preset.
    '/node_modules/(?!@?react-native/|jest-expo/).*\\.[jt]sx?$': [
      '<rootDir>/scripts/jest-esbuild.js',
      { platform },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|@?expo|@react-navigation|@gorhom|@shopify|@noble|@sentry|gifted-charts-core))',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: 2,
  testTimeout: 240_000,
};

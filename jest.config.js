const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/domain', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/components/**/*.test.tsx'],
  resolver: '<rootDir>/test/support/nativeResolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  // These packages ship code that Node cannot run as it is.
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|react-freeze|standard-navigation|@shopify|@gorhom|@?firebase|stemmer)',
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModules.js'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };

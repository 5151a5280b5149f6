const presetResolver = require('@react-native/jest-preset/jest/resolver');

// Like Metro, prefer a package's `react-native` entry. Worklets made from its compiled `main`
// would capture all of React Native.
module.exports = (request, options) =>
  presetResolver(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });

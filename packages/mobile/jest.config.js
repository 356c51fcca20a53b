module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', './jest.setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@rnmapbox|@iternio|@gorhom|@notifee|@reduxjs|react-redux|immer|supercluster|kdbush)/)',
  ],
  // `src` is the package's own React Native entry; its CommonJS build fails in Jest.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  // With a cold cache, the first test of a suite also transforms its imports.
  testTimeout: 120000,
};

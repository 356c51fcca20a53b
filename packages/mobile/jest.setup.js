jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// Jest has no native view handles, so every bottom sheet prints this warning.
const SHEET_WARNING = "Couldn't find the scrollable node handle id!";
const printWarning = console.warn;
console.warn = (...args) => {
  if (args[0] !== SHEET_WARNING) printWarning(...args);
};

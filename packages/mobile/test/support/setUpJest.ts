// Replaces native modules with the mocks that their libraries publish.
import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
// The source that Metro bundles. The CommonJS build fails to load under Jest,
// and the published mock renders closed sheets.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

// The test renderer has no native node handles, so every sheet would warn.
const printWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).includes('scrollable node handle'))
    printWarning(...values);
};

afterEach(() => AsyncStorage.clear());

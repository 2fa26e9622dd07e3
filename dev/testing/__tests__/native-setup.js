/* global jest */
// The native halves of libraries are replaced by the mocks that those libraries ship.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// These ship none.
const mockFunctions = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));
jest.mock('@kingstinct/react-native-healthkit', () =>
  mockFunctions(
    'isHealthDataAvailable',
    'isProtectedDataAvailable',
    'queryCategorySamples',
    'queryStatisticsCollectionForQuantity',
    'requestAuthorization',
  ),
);
jest.mock('react-native-health-connect', () => ({
  ...require('react-native-health-connect/lib/commonjs/constants'),
  ...mockFunctions(
    'aggregateGroupByPeriod',
    'getGrantedPermissions',
    'getSdkStatus',
    'initialize',
    'openHealthConnectSettings',
    'readRecords',
    'requestPermission',
  ),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  createURL: (path) => `sprigday://${path}`,
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getPresentedNotificationsAsync: async () => [],
  setNotificationHandler() {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn(), dismiss: jest.fn() } }));
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = require('node:crypto');
  return { randomUUID, getRandomBytes: (length) => Uint8Array.from(randomBytes(length)) };
});
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

// The presets have no XMLHttpRequest, so calls leave through the Node build of axios.
jest.mock('axios', () => require('axios/dist/node/axios.cjs'));

// Cached replies expire after minutes, which would keep a finished test run alive.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (run, ms) => setTimeout(run, ms).unref(),
  setInterval: (run, ms) => setInterval(run, ms).unref(),
  clearTimeout,
  clearInterval,
});

// Replaces only what needs a phone. The app's own services run unchanged above these modules.
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'node:util';
import { resetDevice } from './device.ts';
import { network, resetNetwork } from './network.ts';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library installs this partial mock, which lacks hooks that the app uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Metro resolves these to their sources. Babel cannot find the worklets in the compiled copies.
jest.mock('react-native-gesture-handler', () =>
  jest.requireActual('react-native-gesture-handler/src'),
);
jest.mock('react-native-gesture-handler/jest-utils', () =>
  jest.requireActual('react-native-gesture-handler/src/jestUtils'),
);
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => jest.requireActual('./native-fetch.ts'));
jest.mock('expo-secure-store', () => mockDeviceModule('secureStore'));
jest.mock('expo-image-picker', () => mockDeviceModule('imagePicker'));
jest.mock('expo-document-picker', () => mockDeviceModule('documentPicker'));
jest.mock('@react-native-community/datetimepicker', () => mockDeviceModule('datePicker'));
jest.mock('expo-sharing', () => mockDeviceModule('sharing'));
jest.mock('expo-notifications', () => mockDeviceModule('notifications'));
// Jest computes no layout, and FlashList mounts rows until they fill its measured height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

function mockDeviceModule(name: keyof typeof import('./device.ts')) {
  return jest.requireActual<typeof import('./device.ts')>('./device.ts')[name];
}

let loggedErrors: string[];

beforeEach(async () => {
  jest.clearAllMocks();
  loggedErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => loggedErrors.push(format(...parts)));
  resetDevice();
  resetNetwork();
  await AsyncStorage.clear();
});

afterEach(() => {
  expect([...new Set([...loggedErrors, ...network.contractErrors])]).toEqual([]);
});

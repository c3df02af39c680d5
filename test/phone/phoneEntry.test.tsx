import { act, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { AppRegistry, Platform } from 'react-native';
import initSqlJs from 'sql.js';

import { removeMissingHermesApis } from './removeMissingHermesApis';

let mockDatabase;
const mockStartupSteps = [];
const mockInitializeAds = jest.fn(async () => []);

jest.mock('@op-engineering/op-sqlite', () => ({
  open: () => {
    mockStartupSteps.push('openDatabase');
    return {
      execute: async (sql, parameters) => ({
        rows: await mockDatabase.queryRows({ sql, parameters }),
      }),
      executeBatch: (commands) =>
        mockDatabase.runTransaction(commands.map(([sql, parameters]) => ({ sql, parameters }))),
    };
  },
}));
jest.mock('../../modules/backup-exclusion', () => ({
  loadBackupExclusionModule: () => ({
    createExcludedDirectory: async () => void mockStartupSteps.push('createExcludedDirectory'),
  }),
}));
jest.mock('../../modules/store-billing', () => ({
  loadStoreBillingModule: () => ({
    connect: async () => undefined,
    getPurchases: async () => [],
    addListener: () => ({ remove: () => undefined }),
  }),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: () => undefined }),
}));
jest.mock('react-native-google-mobile-ads', () => ({
  AdsConsent: {
    gatherConsent: async () => ({ canRequestAds: true }),
    getGdprApplies: async () => false,
  },
  AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
  MobileAds: () => ({ initialize: mockInitializeAds }),
}));
jest.mock('../../assets/engine/onnx-binary.wasm', () => 2);
jest.mock('../../assets/engine/step-binary.wasm', () => 1);
// jest-expo has no mock of the light sensor, which expo-sensors loads on Android.
jest.mock('expo-sensors', () => ({ Accelerometer: {} }));
jest.mock('react-native-compressor', () => ({ Image: {} }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../src/platform/files/fileOperations', () => ({
  ...jest.requireActual('../../src/platform/files/fileOperations'),
  loadAssetFile: async () => ({ text: async () => '<!doctype html>' }),
}));

let PhoneApp;
const leftoverFile = new File(Paths.cache, 'Camera/left-by-a-killed-process.jpg');

beforeAll(async () => {
  const { SqlJsDatabase } = require('../../dev/SqlJsDatabase');
  const { Database } = await initSqlJs();
  mockDatabase = new SqlJsDatabase(new Database());
  removeMissingHermesApis();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  leftoverFile.create({ intermediates: true });
  require('../../index');
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  PhoneApp = getComponent();
});

/** Resolves when Home is shown and the last start-up step, the ad SDK, has finished. */
async function launchApp() {
  mockStartupSteps.length = 0;
  mockInitializeAds.mockClear();
  render(<PhoneApp />);
  await screen.findByText('No projects yet');
  await waitFor(() => expect(mockInitializeAds).toHaveBeenCalled());
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

test('the phone entry opens Home without the APIs that Hermes lacks', async () => {
  await launchApp();

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('the phone entry loads the engine page from an https origin', async () => {
  await launchApp();

  expect(screen.UNSAFE_getByType('WebView').props.source).toEqual({
    html: '<!doctype html>',
    baseUrl: 'https://localhost/',
  });
});

test('only iOS excludes the data directory from backups, before the database opens', async () => {
  await launchApp();

  expect(mockStartupSteps).toEqual(
    Platform.select({
      ios: ['createExcludedDirectory', 'openDatabase'],
      android: ['openDatabase'],
    }),
  );
});

test('the phone entry starts the ad SDK for a store account without a subscription', async () => {
  await launchApp();

  expect(mockInitializeAds).toHaveBeenCalledTimes(1);
});

test('the phone entry deletes the temporary files of the last launch', () => {
  expect(leftoverFile.exists).toBe(false);
});

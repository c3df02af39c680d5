import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import initSqlJs from 'sql.js';

import { removeMissingHermesApis } from './removeMissingHermesApis';

let mockDatabase;

jest.mock('@op-engineering/op-sqlite', () => ({
  open: () => ({
    execute: async (sql, parameters) => ({
      rows: await mockDatabase.queryRows({ sql, parameters }),
    }),
    executeBatch: (commands) =>
      mockDatabase.runTransaction(commands.map(([sql, parameters]) => ({ sql, parameters }))),
  }),
}));
jest.mock('../../assets/engine/step-binary.wasm', () => 1);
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

beforeAll(async () => {
  const { SqlJsDatabase } = require('../../dev/SqlJsDatabase');
  const { Database } = await initSqlJs();
  mockDatabase = new SqlJsDatabase(new Database());
  removeMissingHermesApis();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  PhoneApp = getComponent();
});

test('the phone entry opens Home without the APIs that Hermes lacks', async () => {
  render(<PhoneApp />);

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('the phone entry loads the engine page from an https origin', async () => {
  render(<PhoneApp />);
  await screen.findByText('No projects yet');

  expect(screen.UNSAFE_getByType('WebView').props.source).toEqual({
    html: '<!doctype html>',
    baseUrl: 'https://localhost/',
  });
});

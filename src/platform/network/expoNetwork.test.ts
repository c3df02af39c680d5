import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { expoNetwork } from './expoNetwork';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const listener = jest.fn();

beforeEach(() => void jest.clearAllMocks());

function waitForInitialState() {
  return jest.mocked(getNetworkStateAsync).mock.results[0].value;
}

test('the listener receives the current state', async () => {
  expoNetwork.subscribeToConnectivity(listener);
  await waitForInitialState();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('an initial state that arrives after a change is dropped', async () => {
  expoNetwork.subscribeToConnectivity(listener);

  jest.mocked(addNetworkStateListener).mock.calls[0][0]({ isConnected: false });
  await waitForInitialState();

  expect(listener.mock.calls).toEqual([[false]]);
});

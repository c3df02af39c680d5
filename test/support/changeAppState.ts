import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Sends `appState` to every listener that React Native's AppState mock has received. */
export async function changeAppState(appState: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () =>
    calls.filter(([type]) => type === 'change').forEach(([, listener]) => listener(appState)),
  );
}

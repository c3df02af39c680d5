import { render, waitFor } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';
import { PhoneSafeArea } from './PhoneSafeArea';

interface RenderAppOptions {
  /** A platform that the test has prepared, or the one of an earlier launch. */
  readonly platform?: TestPlatform;
}

/** Launches the whole app, and resolves when it has hidden the splash screen. */
export async function renderApp(options: RenderAppOptions = {}) {
  const platform = options.platform ?? (await createTestPlatform());
  platform.system.hideSplashScreen.mockClear();
  render(<App platform={platform} />, { wrapper: PhoneSafeArea });
  await waitFor(() => expect(platform.system.hideSplashScreen).toHaveBeenCalled());
  return { platform };
}

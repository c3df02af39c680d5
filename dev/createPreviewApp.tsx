import type { ComponentType, ReactElement } from 'react';

import { App } from '../src/app/App';
import { applyAllowanceScenario } from './applyAllowanceScenario';
import { createBrowserPlatform } from './browser/createBrowserPlatform';
import { simulateTextSize } from './browser/simulateTextSize';
import { DirectionProvider } from './frame/DirectionProvider';
import { PhoneScreen } from './frame/PhoneScreen';
import { parseScenario } from './scenario';

/** Returns the app with the browser's stand-ins, in the scenario of the page's query string. */
export async function createPreviewApp(): Promise<ComponentType> {
  const scenario = parseScenario(window.location.search);
  const platform = await createBrowserPlatform(scenario);
  await applyAllowanceScenario(platform, scenario.allowance);
  simulateTextSize(scenario.text);

  return function PreviewApp(): ReactElement {
    return (
      <PhoneScreen>
        <DirectionProvider>
          <App platform={platform} />
        </DirectionProvider>
      </PhoneScreen>
    );
  };
}

import type { ComponentType, ReactElement } from 'react';

import { App } from '../src/app/App';
import { createBrowserPlatform } from './browser/createBrowserPlatform';
import { PhoneScreen } from './frame/PhoneScreen';
import { parseScenario } from './scenario';

/** Returns the app with the browser's stand-ins, in the scenario of the page's query string. */
export async function createPreviewApp(): Promise<ComponentType> {
  const platform = await createBrowserPlatform(parseScenario(window.location.search));

  return function PreviewApp(): ReactElement {
    return (
      <PhoneScreen>
        <App platform={platform} />
      </PhoneScreen>
    );
  };
}

import { useLingui } from '@lingui/react/macro';

import { usePlatform } from '../../platform/PlatformContext';
import { useToast } from './ToastProvider';

/** Returns a function that opens a web page, and shows a toast when the phone cannot. */
export function useUrlOpener(): (url: string) => void {
  const { t } = useLingui();
  const { system } = usePlatform();
  const showToast = useToast();

  return (url) =>
    void system.openUrl(url).catch((error: unknown) => {
      console.warn(`Could not open ${url}`, error);
      showToast({ tone: 'error', message: t`Couldn’t open the page` });
    });
}

import { useLingui } from '@lingui/react/macro';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { use, type ReactNode } from 'react';

import type { ConsentStatus } from '../../platform/ads/AdService';
import { usePlatform } from '../../platform/PlatformContext';
import { usePreferences } from '../../storage/StorageContext';
import { SettingsRow } from '../../ui/components/SettingsRow';
import { useToast } from '../../ui/components/ToastProvider';
import { AdContext, CONSENT_QUERY_KEY } from './AdContext';

/** The Settings row that shows the consent answer and reopens the ad network's form. */
export function AdConsentRow({ isPro }: { readonly isPro: boolean }): ReactNode {
  const { t } = useLingui();
  const { ads } = usePlatform();
  const { adConsent } = usePreferences();
  const { consentStatus } = use(AdContext);
  const queryClient = useQueryClient();
  const showToast = useToast();

  async function reviewConsent(): Promise<ConsentStatus> {
    const status = consentStatus ?? (await ads.gatherConsent());
    return status.canChange ? ads.changeConsent() : status;
  }

  const review = useMutation({
    mutationFn: reviewConsent,
    onSuccess: (status) => queryClient.setQueryData(CONSENT_QUERY_KEY, status),
    onError: (error) => {
      console.warn('Could not show the consent form', error);
      showToast({
        tone: 'error',
        message: t`Couldn’t load the consent form. Check your connection.`,
      });
    },
  });

  const row = { icon: ShieldCheck, title: t`Ad consent` };
  if (isPro) {
    return <SettingsRow {...row} value={t`No ads`} />;
  }
  if (consentStatus?.canChange === false) {
    return <SettingsRow {...row} value={t`Not required`} />;
  }
  const values = { unknown: undefined, granted: t`Allowed`, denied: t`Declined` };
  return (
    <SettingsRow
      {...row}
      value={values[consentStatus?.answer ?? adConsent]}
      isLoading={review.isPending}
      onPress={() => review.mutate()}
    />
  );
}

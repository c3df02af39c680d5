import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { Button } from '../../ui/components/Button';
import { Screen } from '../../ui/components/Screen';
import { ScreenMessage } from '../../ui/components/ScreenMessage';
import { TopBar } from '../../ui/components/TopBar';

interface CalibrationFailureProps {
  readonly message: string;
  readonly action: { readonly label: string; readonly onPress: () => void };
  readonly onBack: () => void;
}

/** The whole screen when there is no photo to place the handles on. */
export function CalibrationFailure({
  message,
  action,
  onBack,
}: CalibrationFailureProps): ReactNode {
  const { t } = useLingui();

  return (
    <Screen>
      <TopBar title={t`Set the scale`} onBack={onBack} />
      <ScreenMessage
        icon={ImageOff}
        title={t`This photo can’t be opened`}
        message={message}
        action={<Button {...action} />}
      />
    </Screen>
  );
}

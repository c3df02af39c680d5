import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Screen } from '../../ui/components/Screen';
import { TopBar, useTopBarHeight } from '../../ui/components/TopBar';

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
  const paddingBottom = useTopBarHeight();

  return (
    <Screen>
      <TopBar title={t`Set the scale`} onBack={onBack} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <EmptyState
          icon={ImageOff}
          title={t`This photo can’t be opened`}
          message={message}
          action={<Button {...action} />}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

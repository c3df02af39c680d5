import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../../../core/rendering/colors';
import { EmptyState } from '../../../ui/components/EmptyState';
import type { IconComponent } from '../../../ui/components/Icon';
import { useAnnouncement } from '../../../ui/components/useAnnouncement';
import { spacing, useLayout } from '../../../ui/theme';

/** The height of `PlanChooser` at the default text size, so that the panel does not jump. */
const CHOOSER_HEIGHT = 310;

interface PaywallMessageProps {
  readonly icon: IconComponent;
  readonly iconColor?: ColorToken;
  readonly title: string;
  readonly message: string;
  /** The one button. */
  readonly children: ReactNode;
}

/** Replaces the plans when there is nothing to choose. */
export function PaywallMessage({
  icon,
  iconColor,
  title,
  message,
  children,
}: PaywallMessageProps): ReactNode {
  const { isSmallPhone } = useLayout();
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={!isSmallPhone && styles.fullHeight}>
      <View style={styles.message}>
        <EmptyState
          icon={icon}
          iconColor={iconColor}
          title={title}
          titleVariant="headline"
          message={message}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fullHeight: { minHeight: CHOOSER_HEIGHT },
  message: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
});

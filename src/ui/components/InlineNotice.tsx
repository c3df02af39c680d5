import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, TOUCH_TARGET_SIZE, useLayout, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { color: 'accent', icon: Info },
  success: { color: 'success', icon: CircleCheck },
  warning: { color: 'warning', icon: TriangleAlert },
  error: { color: 'danger', icon: CircleAlert },
} as const;

interface InlineNoticeProps {
  readonly tone: keyof typeof TONES;
  readonly title?: string;
  readonly message: string;
  readonly icon?: IconComponent;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export function InlineNotice({ tone, title, message, icon, action }: InlineNoticeProps): ReactNode {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { color, icon: defaultIcon } = TONES[tone];
  useAnnouncement(title === undefined ? message : `${title}. ${message}`);

  return (
    <View
      style={[
        styles.notice,
        !isLargeText && styles.row,
        { backgroundColor: colors[`${color}Subtle`] },
      ]}
    >
      <View
        accessible
        role="alert"
        style={[
          styles.content,
          !isLargeText && styles.rowContent,
          title === undefined && styles.untitledContent,
        ]}
      >
        <Icon icon={icon ?? defaultIcon} color={color} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="bodyStrong" weight={600} color={color}>
              {title}
            </Text>
          )}
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          feedback="fade"
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="buttonCompact" color={color}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.field },
  row: { flexDirection: 'row' },
  content: { flexDirection: 'row', gap: 10, padding: spacing.md },
  rowContent: { flex: 1 },
  untitledContent: { minHeight: 52, alignItems: 'center' },
  texts: { flex: 1, gap: 1 },
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingEnd: spacing.md,
  },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, TOUCH_TARGET_SIZE, useLayout, useTheme } from '../theme';
import type { IconComponent } from './Icon';
import { LeadingIcon } from './LeadingIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { color: 'accent', icon: Info },
  success: { color: 'success', icon: CircleCheck },
  warning: { color: 'warning', icon: TriangleAlert },
  error: { color: 'danger', icon: CircleAlert },
} as const;

/** An action that would leave the icon and the text less than this moves below them. */
const MIN_CONTENT_WIDTH = 190;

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
    <View style={[styles.notice, { backgroundColor: colors[`${color}Subtle`] }]}>
      <View
        accessible
        role="alert"
        style={[
          styles.content,
          { flexBasis: isLargeText ? '100%' : MIN_CONTENT_WIDTH },
          title === undefined && styles.untitledContent,
        ]}
      >
        <LeadingIcon textVariant="bodyStrong" icon={icon ?? defaultIcon} color={color} />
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
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: radius.field,
  },
  content: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: 10, padding: spacing.md },
  untitledContent: { minHeight: 52, alignItems: 'center' },
  texts: { flex: 1, gap: 1 },
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingEnd: spacing.md,
  },
});

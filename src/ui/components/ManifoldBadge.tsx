import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LARGE_TEXT_FONT_SCALE, radius, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const ICON_SIZE = 16;

interface ManifoldBadgeProps {
  /** Null while the check runs. */
  readonly result: { readonly isManifold: boolean; readonly openEdgeCount: number } | null;
  readonly onPress?: () => void;
}

export function ManifoldBadge({ result, onPress }: ManifoldBadgeProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();

  function getLabel(): string {
    if (result === null) {
      return t`Checking…`;
    }
    const { isManifold, openEdgeCount } = result;
    if (isManifold) {
      return t`Manifold`;
    }
    return openEdgeCount === 0
      ? t`Not manifold`
      : t`${plural(openEdgeCount, { one: '# open edge', other: '# open edges' })}`;
  }

  const label = getLabel();
  useAnnouncement(result && label);
  const resultColor = result?.isManifold ? colors.success : colors.danger;
  const style = [styles.badge, { backgroundColor: result ? resultColor : colors.surfaceMuted }];
  const icon = result?.isManifold ? CircleCheck : CircleAlert;
  const content = (
    <>
      {result ? (
        <Icon icon={icon} color="surface" size={ICON_SIZE} strokeWidth={2} />
      ) : (
        <Spinner color="textSecondary" size={ICON_SIZE} />
      )}
      <Text
        variant="dimension"
        weight={600}
        color={result ? 'surface' : 'textSecondary'}
        maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable
      testID="badge"
      accessibilityLabel={label}
      hitSlop={spacing.sm}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View testID="badge" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 28,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.sm,
    paddingEnd: 10,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});

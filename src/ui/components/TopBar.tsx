import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  LARGE_TEXT_FONT_SCALE,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
  useLayout,
  useTheme,
} from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MaxFontScaleContext, Text } from './Text';
import { Touchable } from './Touchable';

const BOTTOM_PADDING = 10;

interface TopBarProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly subtitleTone?: 'default' | 'warning';
  /** Makes the title and subtitle one button. */
  readonly onSubtitlePress?: () => void;
  readonly onBack: () => void;
  readonly backIcon?: 'back' | 'close';
  readonly action?: ReactNode;
  readonly isOverPhoto?: boolean;
  readonly onLayout?: ViewProps['onLayout'];
}

/** Returns the distance from the top of the screen to a bar's controls. */
export function useTopPadding(): number {
  return Math.max(useSafeAreaInsets().top + spacing.xs, spacing.md);
}

/** Returns the height of a `TopBar` with a subtitle, including the status bar. */
export function useTopBarHeight(): number {
  const fontScale = Math.min(useLayout().fontScale, LARGE_TEXT_FONT_SCALE);
  const textHeight = (typography.headline.lineHeight + typography.caption.lineHeight) * fontScale;
  return useTopPadding() + Math.max(TOUCH_TARGET_SIZE, textHeight) + BOTTOM_PADDING;
}

export function TopBar({
  title,
  subtitle,
  subtitleTone = 'default',
  onSubtitlePress,
  onBack,
  backIcon = 'back',
  action,
  isOverPhoto = false,
  onLayout,
}: TopBarProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isSmallPhone, panelPadding, sideInset } = useLayout();
  const paddingTop = useTopPadding();
  const isWarning = subtitleTone === 'warning';

  const heading = (
    <>
      <Text
        role="heading"
        variant="headline"
        hasOwnDirection
        numberOfLines={subtitle === undefined ? 2 : 1}
        maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
      >
        {title}
      </Text>
      {subtitle !== undefined && (
        <View style={styles.subtitleRow}>
          {isWarning && <Icon icon={TriangleAlert} color="warning" size={14} />}
          <Text
            variant="caption"
            color={isWarning ? 'warning' : 'textSecondary'}
            numberOfLines={1}
            hasOwnDirection
            maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        </View>
      )}
    </>
  );

  return (
    <View
      testID="top-bar"
      onLayout={onLayout}
      style={[
        styles.bar,
        isSmallPhone && styles.narrowBar,
        { paddingTop, paddingHorizontal: panelPadding + sideInset },
        isOverPhoto && { backgroundColor: colors.photoOverlay },
      ]}
    >
      {backIcon === 'close' ? (
        <IconButton icon={X} accessibilityLabel={t`Close`} onPress={onBack} />
      ) : (
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t`Back`}
          onPress={onBack}
          isDirectional
        />
      )}
      {onSubtitlePress === undefined ? (
        <View style={styles.heading}>{heading}</View>
      ) : (
        <Touchable
          accessibilityLabel={[title, subtitle].join(', ')}
          feedback="fade"
          onPress={() => onSubtitlePress()}
          style={styles.heading}
        >
          {heading}
        </Touchable>
      )}
      <MaxFontScaleContext value={LARGE_TEXT_FONT_SCALE}>{action}</MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: BOTTOM_PADDING,
    pointerEvents: 'box-none',
  },
  narrowBar: { gap: spacing.xs },
  heading: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  subtitle: { flexShrink: 1 },
});

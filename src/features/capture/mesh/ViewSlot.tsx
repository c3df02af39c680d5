import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CapturedView } from '../../../core/mesh/meshDesign';
import type { ViewLabel } from '../../../core/mesh/views';
import type { ColorToken } from '../../../core/rendering/colors';
import { Icon } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import {
  LARGE_TEXT_FONT_SCALE,
  radius,
  spacing,
  typography,
  useLayout,
  useTheme,
} from '../../../ui/theme';
import { ViewPhoto } from './ViewPhoto';
import { VIEW_TEXTS } from './viewTexts';

const TILE_HEIGHT = { regular: 60, smallPhone: 48 };
const MARK_SIZE = 18;

/** `current` receives the next photo. `pending` has a photo that has not been judged yet. */
export type ViewSlotState = 'empty' | 'current' | 'pending' | 'ready' | 'retake';

const NAME_COLORS: Readonly<Record<ViewSlotState, ColorToken>> = {
  empty: 'textSecondary',
  current: 'accent',
  pending: 'text',
  ready: 'text',
  retake: 'text',
};

interface ViewSlotProps {
  readonly label: ViewLabel;
  readonly view: CapturedView | undefined;
  readonly state: ViewSlotState;
  /** The state in a word. Screen readers announce it. */
  readonly statusText: string;
  readonly showsStatusText?: boolean;
  readonly onPress: () => void;
}

function useTileHeight(): number {
  return TILE_HEIGHT[useLayout().isSmallPhone ? 'smallPhone' : 'regular'];
}

/** Returns the height of a slot without its status text. */
export function useViewSlotHeight(): number {
  return useTileHeight() + spacing.xxs + typography.label.lineHeight;
}

export function ViewSlotRow({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <View testID="view-slots" style={styles.row}>
      {children}
    </View>
  );
}

export function ViewSlot({
  label,
  view,
  state,
  statusText,
  showsStatusText = false,
  onPress,
}: ViewSlotProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const height = useTileHeight();
  const tileStyles = {
    empty: [styles.emptyTile, { borderColor: colors.borderStrong }],
    current: [
      styles.currentTile,
      { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
    ],
  };
  const hasIcon = state === 'empty' || state === 'current';
  const textProps = {
    variant: 'label',
    align: 'center',
    maxFontSizeMultiplier: LARGE_TEXT_FONT_SCALE,
  } as const;

  return (
    <Touchable
      accessibilityLabel={t(VIEW_TEXTS[label].title)}
      aria-valuetext={statusText}
      aria-selected={state === 'current'}
      feedback="fade"
      onPress={() => onPress()}
      style={styles.slot}
    >
      <View
        style={[
          styles.tile,
          { height },
          hasIcon ? tileStyles[state] : { backgroundColor: colors.surfaceMuted },
        ]}
      >
        {hasIcon ? (
          <Icon icon={state === 'current' ? Camera : Plus} color={NAME_COLORS[state]} />
        ) : (
          view && <ViewPhoto view={view} fit="cover" />
        )}
        {(state === 'ready' || state === 'retake') && <StatusMark isReady={state === 'ready'} />}
      </View>
      <Text {...textProps} color={NAME_COLORS[state]}>
        {t(VIEW_TEXTS[label].name)}
      </Text>
      {showsStatusText && (
        <Text {...textProps} weight={400} color={state === 'retake' ? 'warning' : 'textSecondary'}>
          {statusText}
        </Text>
      )}
    </Touchable>
  );
}

function StatusMark({ isReady }: { readonly isReady: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.mark, { backgroundColor: isReady ? colors.success : colors.warning }]}>
      {isReady ? (
        <Icon icon={Check} color="surface" size={12} strokeWidth={3} />
      ) : (
        <Text variant="label" weight={600} color="surface" allowFontScaling={false}>
          !
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  slot: { flex: 1, borderRadius: radius.field },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xxs,
    overflow: 'hidden',
    borderRadius: radius.field,
  },
  emptyTile: { borderWidth: 1, borderStyle: 'dashed' },
  currentTile: { borderWidth: 1.5 },
  mark: {
    position: 'absolute',
    top: 3,
    end: 3,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});

import { useLingui } from '@lingui/react/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CapturedView } from '../../../core/mesh/meshDesign';
import type { ViewLabel } from '../../../core/mesh/views';
import { BottomSheet } from '../../../ui/components/BottomSheet';
import { Button } from '../../../ui/components/Button';
import { ButtonRow } from '../../../ui/components/ButtonRow';
import { Icon } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { radius, spacing, useLayout, useTheme } from '../../../ui/theme';
import { ViewPhoto } from './ViewPhoto';
import { VIEW_TEXTS } from './viewTexts';

/** `crowded` leaves a short screen room for all four actions. */
const PHOTO_HEIGHT = { regular: 240, short: 168, crowded: 96 };

interface ViewSheetProps {
  /** The sheet is open while there is one. */
  readonly view: CapturedView | undefined;
  readonly notice?: ReactNode;
  /** Without it, the rotation makes no difference and is not offered. */
  readonly onRotate?: (label: ViewLabel) => void;
  /** Offered only for a view of a multi-view mesh. It closes the sheet. */
  readonly onCutOut?: (label: ViewLabel) => void;
  readonly onRetake: (label: ViewLabel) => void;
  readonly onRemove: (label: ViewLabel) => void;
  readonly onClose: () => void;
}

/** Shows one captured view with its actions. Retake and Remove close it; Rotate leaves it open. */
export function ViewSheet({
  view: openView,
  notice,
  onRotate,
  onCutOut,
  onRetake,
  onRemove,
  onClose,
}: ViewSheetProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isShort } = useLayout();
  // The last view outlasts `openView`, so that the exit animation has content.
  const [view, setView] = useState(openView);
  if (openView && openView !== view) {
    setView(openView);
  }
  if (!view) {
    return null;
  }
  const { label } = view;
  const shortHeight = onRotate ? PHOTO_HEIGHT.crowded : PHOTO_HEIGHT.short;
  const height = isShort ? shortHeight : PHOTO_HEIGHT.regular;
  const closeAndRun = (action: (label: ViewLabel) => void): void => {
    onClose();
    action(label);
  };

  return (
    <BottomSheet
      isOpen={openView !== undefined}
      title={t(VIEW_TEXTS[label].title)}
      onClose={onClose}
    >
      <View style={[styles.card, { backgroundColor: colors.canvas }]}>
        <View style={styles.orientation}>
          <Icon icon={ArrowUp} color="textSecondary" size={16} />
          <Text variant="dimension" color="textSecondary" style={styles.orientationText}>
            {t(VIEW_TEXTS[label].orientation)}
          </Text>
        </View>
        <View style={{ height }}>
          <ViewPhoto view={view} fit="contain" />
        </View>
      </View>
      {notice}
      <View style={styles.buttons}>
        <Button icon={Camera} label={t`Retake`} onPress={() => closeAndRun(onRetake)} />
        {onCutOut && (
          <Button
            variant="secondary"
            icon={Scissors}
            label={t`Smart cut-out`}
            onPress={() => closeAndRun(onCutOut)}
          />
        )}
        <ButtonRow>
          {onRotate && (
            <Button
              variant="secondary"
              icon={RotateCw}
              label={t`Rotate`}
              onPress={() => onRotate(label)}
              style={styles.pairedButton}
            />
          )}
          <Button
            variant="secondary"
            icon={Trash}
            label={t`Remove`}
            onPress={() => closeAndRun(onRemove)}
            style={styles.pairedButton}
          />
        </ButtonRow>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, overflow: 'hidden', borderRadius: radius.card },
  orientation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  orientationText: { flexShrink: 1 },
  buttons: { gap: spacing.sm },
  pairedButton: { flexGrow: 1 },
});

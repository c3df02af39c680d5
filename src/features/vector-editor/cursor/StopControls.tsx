import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DrawingUnit } from '../../../core/units';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { Text } from '../../../ui/components/Text';
import { useAnnouncement } from '../../../ui/components/useAnnouncement';
import { spacing } from '../../../ui/theme';
import type { StopCursor } from './useCursor';

interface StopControlsProps {
  readonly cursor: StopCursor;
  readonly unit: DrawingUnit;
  readonly onPick: () => void;
}

/** Names the feature under the cursor, and steps to the others. */
export function StopControls({ cursor, unit, onPick }: StopControlsProps): ReactNode {
  const { t } = useLingui();
  const { formatLength } = useFormat();
  const contourNumber = cursor.pathIndex + 1;
  const nodeNumber = cursor.index + 1;
  const edgeNumber = cursor.index + 1;
  const name = {
    node: t`Node ${nodeNumber} of contour ${contourNumber}`,
    edge: t`Edge ${edgeNumber} of contour ${contourNumber}`,
    center: t`Centre of contour ${contourNumber}`,
  }[cursor.kind];
  const [x, y] = [cursor.point.x, cursor.point.y].map((length) => formatLength(length, unit));
  const description = `${name}. ${t`X ${x}, Y ${y}`}`;
  useAnnouncement(description);

  return (
    <View style={styles.controls}>
      <Text variant="dimension" accessibilityLabel={description} style={styles.name}>
        {name}
      </Text>
      <View style={styles.row}>
        <IconButton
          variant="muted"
          icon={ChevronLeft}
          accessibilityLabel={t`Previous point`}
          isDirectional
          onPress={() => cursor.moveToAdjacentStop(-1)}
        />
        <IconButton
          variant="muted"
          icon={ChevronRight}
          accessibilityLabel={t`Next point`}
          isDirectional
          onPress={() => cursor.moveToAdjacentStop(1)}
        />
        <IconButton
          variant="muted"
          icon={ChevronsRight}
          accessibilityLabel={t`Next contour`}
          isDirectional
          onPress={cursor.moveToNextPath}
        />
        <Button isCompact label={t`Pick`} onPress={onPick} style={styles.pick} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
  name: { paddingStart: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pick: { flex: 1 },
});

import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VectorPath } from '../../../core/vector/vectorDocument';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { Text } from '../../../ui/components/Text';
import { spacing, useLayout } from '../../../ui/theme';
import { setKerfMode } from '../document/pathEdits';
import type { OutlineEditorModel } from '../useOutlineEditor';

interface KerfSideRowProps {
  readonly editor: OutlineEditorModel;
  readonly path: VectorPath | undefined;
}

export function KerfSideRow({ editor: { editDocument }, path }: KerfSideRowProps): ReactNode {
  const { t } = useLingui();
  const { isLargeText } = useLayout();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Text
        aria-hidden
        variant="label"
        color="textSecondary"
        style={[styles.label, !isLargeText && styles.narrowLabel]}
      >
        {t`Kerf side`}
      </Text>
      <SegmentedControl
        accessibilityLabel={t`Kerf side`}
        segments={[
          { value: 'outside', label: t`Outside` },
          { value: 'inside', label: t`Inside` },
          { value: 'none', label: t`None` },
        ]}
        value={path?.kerfMode ?? null}
        isDisabled={!path?.enabled || !path.contour.closed}
        onChange={(kerfMode) =>
          path && editDocument((current) => setKerfMode(current, path.id, kerfMode))
        }
        style={!isLargeText && styles.segments}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.xxs },
  label: { paddingStart: spacing.xxs },
  narrowLabel: { maxWidth: '28%' },
  segments: { flex: 1 },
});

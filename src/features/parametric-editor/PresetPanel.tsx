import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRESET_IDS, type PresetId } from '../../core/presets/parametricModel';
import { usePlatform } from '../../platform/PlatformContext';
import { getFieldColors, SELECTION_OUTLINE_WIDTH } from '../../ui/components/fieldStyles';
import { Grid } from '../../ui/components/Grid';
import { SelectionMark } from '../../ui/components/SelectionMark';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { radius, spacing, useLayout, useTheme } from '../../ui/theme';
import { PRESET_LABELS } from './labels';
import { PresetPicture } from './PresetPicture';

const PICTURE_HEIGHTS = { regular: 104, smallPhone: 64 };

interface PresetPanelProps {
  readonly value: PresetId;
  readonly onChange: (preset: PresetId) => void;
}

export function PresetPanel({ value, onChange }: PresetPanelProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isSmallPhone } = useLayout();
  const { haptics } = usePlatform();

  function renderCard(preset: PresetId): ReactNode {
    const isSelected = preset === value;
    const label = t(PRESET_LABELS[preset]);
    return (
      <Touchable
        key={preset}
        role="radio"
        accessibilityLabel={label}
        aria-checked={isSelected}
        onPress={() => {
          haptics.playFeedback('selection');
          onChange(preset);
        }}
        style={[styles.card, getFieldColors(isSelected ? 'selected' : 'default', colors)]}
      >
        <View style={{ height: PICTURE_HEIGHTS[isSmallPhone ? 'smallPhone' : 'regular'] }}>
          <PresetPicture preset={preset} />
        </View>
        <Text variant="bodyStrong" color={isSelected ? 'accent' : 'text'} align="center">
          {label}
        </Text>
        {isSelected && (
          <View style={styles.mark}>
            <SelectionMark kind="radio" isChecked />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" accessibilityLabel={t`Preset`}>
      <Grid columnCount={2}>{PRESET_IDS.map(renderCard)}</Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderWidth: SELECTION_OUTLINE_WIDTH,
    borderRadius: radius.field,
  },
  mark: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});

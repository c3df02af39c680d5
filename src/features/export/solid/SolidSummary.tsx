import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBoundsSize3 } from '../../../core/geometry/vector3';
import { convertToUnit, type DrawingUnit } from '../../../core/units';
import { getLengthFractionDigits } from '../../../i18n/measurementUnits';
import { useFormat } from '../../../i18n/useFormat';
import { ManifoldBadge } from '../../../ui/components/ManifoldBadge';
import { Text } from '../../../ui/components/Text';
import { LARGE_TEXT_FONT_SCALE, spacing, useLayout, useTheme } from '../../../ui/theme';
import type { SolidExportSource } from './useSolidExportSource';

/** A longer size is set smaller, so that it stays on one line beside the picture. */
const MAX_LARGE_SIZE_LENGTH = 15;

const SIZE_LABELS: Readonly<Record<DrawingUnit, MessageDescriptor>> = {
  mm: msg`Size in mm`,
  in: msg`Size in inches`,
  px: msg`Size in pixels`,
};

interface SolidSummaryProps {
  readonly source: SolidExportSource;
  readonly unit: DrawingUnit;
}

/** Fills the preview card with the part's picture, its overall size and its manifold status. */
export function SolidSummary({ source, unit }: SolidSummaryProps): ReactNode {
  const { t } = useLingui();
  const { scheme } = useTheme();
  const { isSmallPhone } = useLayout();
  const format = useFormat();
  const size = getBoundsSize3(source.metrics.bounds)
    .map((sideMm) =>
      format.formatShortNumber(convertToUnit(sideMm, unit), getLengthFractionDigits(unit)),
    )
    .join(' × ');
  const isSizeLarge = size.length <= MAX_LARGE_SIZE_LENGTH && !isSmallPhone;

  return (
    <View style={styles.summary}>
      <Image
        source={{ uri: `data:image/png;base64,${source.thumbnails[scheme]}` }}
        cachePolicy="none"
        contentFit="contain"
        accessibilityLabel=""
        style={styles.picture}
      />
      <View style={styles.details}>
        <View accessible>
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}>
            {t(SIZE_LABELS[unit])}
          </Text>
          <Text
            variant={isSizeLarge ? 'numeric' : 'bodyStrong'}
            maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
            style={styles.size}
          >
            {size}
          </Text>
        </View>
        <ManifoldBadge result={source.metrics} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xl,
  },
  picture: { flex: 1, alignSelf: 'stretch' },
  details: { maxWidth: '55%', gap: spacing.sm },
  size: { writingDirection: 'ltr' },
});

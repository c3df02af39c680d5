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
import { spacing, useLayout, useTheme } from '../../../ui/theme';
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
  const { isSmallPhone, isLargeText } = useLayout();
  const format = useFormat();
  const size = getBoundsSize3(source.metrics.bounds)
    .map((sideMm) =>
      format.formatShortNumber(convertToUnit(sideMm, unit), getLengthFractionDigits(unit)),
    )
    .join(' × ');
  const isSizeLarge = size.length <= MAX_LARGE_SIZE_LENGTH && !isSmallPhone && !isLargeText;

  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      <Image
        source={{ uri: `data:image/png;base64,${source.thumbnails[scheme]}` }}
        cachePolicy="none"
        contentFit="contain"
        accessibilityLabel=""
        style={isLargeText ? styles.stackedPicture : styles.picture}
      />
      <View style={[styles.details, !isLargeText && styles.narrowDetails]}>
        <View accessible>
          <Text variant="label" color="textSecondary">
            {t(SIZE_LABELS[unit])}
          </Text>
          <Text variant={isSizeLarge ? 'numeric' : 'bodyStrong'} style={styles.size}>
            {size}
          </Text>
        </View>
        <View style={styles.status}>
          <ManifoldBadge result={source.metrics} />
          {source.metrics.isManifold && unit !== 'px' && (
            <Text variant="label" weight={400} color="textSecondary">
              {t`Ready to print`}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xl },
  stack: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  picture: { flex: 1, alignSelf: 'stretch' },
  stackedPicture: { height: 140 },
  details: { gap: spacing.sm },
  status: { gap: spacing.xxs },
  narrowDetails: { maxWidth: '55%' },
  size: { writingDirection: 'ltr' },
});

import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { DrawingUnit } from '../../../core/units';
import type { SolidMetrics } from '../../../engine/protocol/solidApi';
import { useFormat } from '../../../i18n/useFormat';
import { MetricTable, type Metric } from '../../../ui/components/MetricTable';
import { convertVolume } from '../volume';

interface MeshStatisticsProps {
  /** Null while the check runs. */
  readonly metrics: SolidMetrics | null;
  readonly unit: DrawingUnit;
}

const UNKNOWN_PARTS: Metric['parts'] = [{ value: '–' }];

export function MeshStatistics({ metrics, unit }: MeshStatisticsProps): ReactNode {
  const { t } = useLingui();
  const { formatCount, formatNumber, formatUnit } = useFormat();

  function describeCount(count: number | undefined): Metric['parts'] {
    return count === undefined ? UNKNOWN_PARTS : [{ value: formatCount(count) }];
  }

  /** Only a closed mesh with a scale has a volume. */
  function describeVolume(): Metric['parts'] {
    if (!metrics?.isManifold || unit === 'px') {
      return UNKNOWN_PARTS;
    }
    const volume = convertVolume(metrics.volumeMm3, unit);
    return [
      { value: formatNumber(volume.value, volume.fractionDigits), unit: formatUnit(volume.unit) },
    ];
  }

  const edgeColor = metrics?.openEdgeCount === 0 ? 'success' : 'danger';

  return (
    <MetricTable
      metrics={[
        {
          label: t`Open edges`,
          parts: describeCount(metrics?.openEdgeCount),
          color: metrics ? edgeColor : undefined,
        },
        { label: t`Triangles`, parts: describeCount(metrics?.triangleCount) },
        { label: t`Volume`, parts: describeVolume() },
      ]}
    />
  );
}

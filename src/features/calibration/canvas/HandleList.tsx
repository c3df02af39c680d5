import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { clamp } from 'react-native-reanimated';

import type { PhotoInfo } from '../../../core/calibration/calibration';
import type { Point } from '../../../core/geometry/point';
import { useFormat } from '../../../i18n/useFormat';
import { CalibrationHandle } from './CalibrationHandle';
import type { Handles } from './useHandleDrag';

/** One step as a fraction of the photo's long side. The snap to edges supplies the precision. */
const NUDGE_FRACTION = 0.005;

interface HandleListProps {
  readonly handles: Handles;
  readonly photo: PhotoInfo;
  readonly points: readonly Point[];
  readonly color: string;
  readonly onMove: (index: number, point: Point) => void;
}

/** The handles, each with a spoken position and actions that move it without a drag. */
export function HandleList({ handles, photo, points, color, onMove }: HandleListProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { widthPx, heightPx } = photo;
  const stepPx = Math.max(widthPx, heightPx) * NUDGE_FRACTION;

  return points.map(({ x, y }, index) => {
    const ordinal = index + 1;
    const percentAcross = format.formatPercent(x / widthPx);
    const percentDown = format.formatPercent(y / heightPx);
    return (
      <CalibrationHandle
        key={index}
        handles={handles}
        index={index}
        color={color}
        accessibilityLabel={points.length > 2 ? t`Corner ${ordinal}` : t`Line end ${ordinal}`}
        positionText={t`${percentAcross} from the left, ${percentDown} from the top`}
        onNudge={(direction) =>
          onMove(index, {
            x: clamp(x + direction.x * stepPx, 0, widthPx),
            y: clamp(y + direction.y * stepPx, 0, heightPx),
          })
        }
      />
    );
  });
}

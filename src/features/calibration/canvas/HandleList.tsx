import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { clamp } from 'react-native-reanimated';

import type { PhotoInfo } from '../../../core/calibration/calibration';
import type { Point } from '../../../core/geometry/point';
import { useFormat } from '../../../i18n/useFormat';
import { CalibrationHandle } from './CalibrationHandle';
import type { Handles } from './useHandleDrag';

/** The largest crosses a photo in a few dozen actions. The smallest suits a ruler, which has no snap. */
const STEP_SIZES_PX = [1, 10, 100];
const INITIAL_STEP_INDEX = 1;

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
  const [stepIndex, setStepIndex] = useState(INITIAL_STEP_INDEX);

  function describePosition({ x, y }: Point): string {
    const percentAcross = format.formatPercent(x / widthPx);
    const percentDown = format.formatPercent(y / heightPx);
    return t`${percentAcross} from the left, ${percentDown} from the top`;
  }

  function nudgeHandle(index: number, direction: Point): void {
    const stepPx = STEP_SIZES_PX[stepIndex];
    const point = {
      x: clamp(points[index].x + direction.x * stepPx, 0, widthPx),
      y: clamp(points[index].y + direction.y * stepPx, 0, heightPx),
    };
    onMove(index, point);
    AccessibilityInfo.announceForAccessibility(describePosition(point));
  }

  function changeStepSize(indexChange: number): void {
    const nextIndex = clamp(stepIndex + indexChange, 0, STEP_SIZES_PX.length - 1);
    const stepSize = format.formatLength(STEP_SIZES_PX[nextIndex], 'px');
    setStepIndex(nextIndex);
    AccessibilityInfo.announceForAccessibility(t`Steps of ${stepSize}`);
  }

  return points.map((point, index) => {
    const ordinal = index + 1;
    return (
      <CalibrationHandle
        key={index}
        handles={handles}
        index={index}
        color={color}
        accessibilityLabel={points.length > 2 ? t`Corner ${ordinal}` : t`Line end ${ordinal}`}
        positionText={describePosition(point)}
        onNudge={(direction) => nudgeHandle(index, direction)}
        onStepSizeChange={changeStepSize}
      />
    );
  });
}

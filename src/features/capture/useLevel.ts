import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { usePlatform } from '../../platform/PlatformContext';
import type { Tilt } from '../../platform/sensors/TiltSensor';
import { updateLevelReading, type LevelReading } from './level';

export interface Level {
  /** Null while the sensor is off, and on a phone that has none. */
  readonly isLevel: boolean | null;
  /** A shared value, so that a reading renders no component. */
  readonly tilt: SharedValue<Tilt>;
}

/** Follows the tilt sensor while `isEnabled`, and plays a haptic each time that level is reached. */
export function useLevel(isEnabled: boolean): Level {
  const { tiltSensor, haptics } = usePlatform();
  const [isLevel, setIsLevel] = useState<boolean | null>(null);
  const tilt = useSharedValue<Tilt>({ rollDeg: 0, pitchDeg: 0 });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let previous: LevelReading | null = null;
    return tiltSensor.subscribeToTilt((measured) => {
      const reading = updateLevelReading(previous, measured);
      if (reading.isLevel && !previous?.isLevel) {
        haptics.playFeedback('lightImpact');
      }
      previous = reading;
      tilt.set(reading.tilt);
      setIsLevel(reading.isLevel);
    });
  }, [isEnabled, tiltSensor, haptics, tilt]);

  return { isLevel: isEnabled ? isLevel : null, tilt };
}

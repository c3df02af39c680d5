import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ColorToken } from '../../core/rendering/colors';
import { Icon } from './Icon';
import { useLoopProgress } from './useLoopProgress';

const ROTATION_DURATION_MS = 900;

interface SpinnerProps {
  readonly color?: ColorToken;
  readonly size?: number;
}

export function Spinner({ color = 'textSecondary', size }: SpinnerProps): ReactNode {
  const progress = useLoopProgress(ROTATION_DURATION_MS);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }],
  }));

  return (
    <Animated.View style={rotationStyle}>
      <Icon icon={LoaderCircle} color={color} size={size} />
    </Animated.View>
  );
}

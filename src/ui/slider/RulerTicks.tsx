import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '../../core/rendering/colors';
import { useStableValue } from '../components/useStableValue';
import { LARGE_TEXT_FONT_SCALE, useTextStyle, useTheme } from '../theme';
import {
  isOutsideLimits,
  listTickIndices,
  snapValue,
  type Limits,
  type SliderRange,
} from './sliderScale';

const TICK_BASELINE = 31;
const TICK_HEIGHTS = { minor: 9, middle: 13, major: 18 };
const BAR_HEIGHTS = { min: 4, max: 28 };
const NUMBER_WIDTH = 56;
/** Ticks are drawn this far to each side of `value`, so a drag can run ahead of the next render. */
const OVERSCAN_WIDTH = 420;

export interface RulerAppearance {
  /** When it keeps its identity, most steps of a drag render no tick. */
  readonly formatTick: (value: number) => string;
  /** One count for each tick from `range.min`. Bars above the value are drawn in the accent. */
  readonly histogram?: readonly number[];
  /** Ticks outside these limits are drawn in the danger colour. */
  readonly validRange?: Limits;
}

interface RulerTicksProps extends RulerAppearance {
  readonly range: SliderRange;
  readonly value: number;
  readonly pitch: number;
  /** The value under the indicator, which follows the finger between ticks. */
  readonly position: SharedValue<number>;
}

interface Tick {
  readonly height: number;
  readonly color: ColorToken;
}

function createRulerTick(index: number, { range, validRange }: RulerTicksProps): Tick {
  const isInvalid = isOutsideLimits(
    snapValue(index * range.tickStep, range.tickStep, range),
    validRange,
  );
  if (index % range.majorTickInterval === 0) {
    return { height: TICK_HEIGHTS.major, color: isInvalid ? 'danger' : 'text' };
  }
  const isMiddle = (2 * index) % range.majorTickInterval === 0;
  return {
    height: isMiddle ? TICK_HEIGHTS.middle : TICK_HEIGHTS.minor,
    color: isInvalid ? 'danger' : 'borderStrong',
  };
}

/** Bar heights are logarithmic, because the background outnumbers the part many times over. */
function createHistogramBar(
  index: number,
  { range, value, histogram = [] }: RulerTicksProps,
): Tick {
  const count = histogram[index - Math.round(range.min / range.tickStep)] ?? 0;
  const fraction = Math.log1p(count) / Math.log1p(Math.max(1, ...histogram));
  return {
    height: BAR_HEIGHTS.min + fraction * (BAR_HEIGHTS.max - BAR_HEIGHTS.min),
    color: index * range.tickStep > value ? 'accent' : 'borderStrong',
  };
}

/** The scrolling strip of ticks and numbers. Its parent centres it on the indicator. */
export function RulerTicks({ range, validRange, value, ...props }: RulerTicksProps): ReactNode {
  // The drawn range moves by whole major intervals. Only a histogram's colours follow each step.
  const majorStep = range.tickStep * range.majorTickInterval;
  return (
    <TickStrip
      {...props}
      {...useStableValue({ range, validRange })}
      value={props.histogram ? value : Math.round(value / majorStep) * majorStep}
    />
  );
}

const TickStrip = memo(function TickStrip(props: RulerTicksProps): ReactNode {
  const { range, value, pitch, position, histogram, formatTick } = props;
  const { tickStep, majorTickInterval } = range;
  const { colors } = useTheme();
  const numberStyle = useTextStyle('label', 400);
  const sideTickCount = Math.ceil(OVERSCAN_WIDTH / pitch);
  const centerIndex = Math.round(value / tickStep / majorTickInterval) * majorTickInterval;
  const firstIndex = centerIndex - sideTickCount;
  const indices = listTickIndices(range, firstIndex, firstIndex + 2 * sideTickCount);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (-position.get() / tickStep) * pitch }],
  }));

  const pathDataByColor = new Map<ColorToken, string>();
  for (const index of indices) {
    const { height, color } = (histogram ? createHistogramBar : createRulerTick)(index, props);
    const line = `M${(index - firstIndex) * pitch} ${TICK_BASELINE}v${-height}`;
    pathDataByColor.set(color, (pathDataByColor.get(color) ?? '') + line);
  }

  return (
    <Animated.View style={[styles.strip, scrollStyle]}>
      <Svg
        width={2 * sideTickCount * pitch}
        height={TICK_BASELINE + 2}
        style={[styles.ticks, { transform: [{ translateX: firstIndex * pitch }] }]}
      >
        {Array.from(pathDataByColor, ([color, pathData]) => (
          <Path
            key={color}
            d={pathData}
            stroke={colors[color]}
            strokeWidth={histogram ? 2 : 1.25}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      {indices
        .filter((index) => index % majorTickInterval === 0)
        .map((index) => (
          <Text
            key={index}
            maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
            style={[
              numberStyle,
              styles.number,
              {
                color: colors.textSecondary,
                transform: [{ translateX: index * pitch - NUMBER_WIDTH / 2 }],
              },
            ]}
          >
            {formatTick(index * tickStep)}
          </Text>
        ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  strip: { width: 0, height: '100%', alignItems: 'flex-start', pointerEvents: 'none' },
  ticks: { position: 'absolute' },
  number: {
    position: 'absolute',
    top: TICK_BASELINE + 4,
    width: NUMBER_WIDTH,
    textAlign: 'center',
  },
});

import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useFormat } from '../../i18n/useFormat';
import { FONT_FAMILIES, typography, useTheme } from '../theme';
import { CorkTexture } from './CorkTexture';
import { GASKET } from './gasketShape';

const VIEW = { x: 21, y: 10, width: 280, height: 300 };
const HEIGHT_MM = 122;
const BOLT_HOLE_DIAMETER_MM = 6.5;
const NODE_SIZE = 5.5;
const DIMENSION_X = 284;
const LABEL_GAP = 72;

/** A gasket that is half photo and half traced drawing, scaled to fit the view. */
export function GasketArtwork({ style }: { readonly style: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  const id = useId();
  const { centerX, left, top, bottom, pathData } = GASKET;

  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${VIEW.x} ${VIEW.y} ${VIEW.width} ${VIEW.height}`}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <ClipPath id={`${id}part`}>
            <Path d={pathData} clipRule="evenodd" />
          </ClipPath>
          <ClipPath id={`${id}photo`}>
            <Rect x={0} y={VIEW.y} width={centerX} height={VIEW.height} />
          </ClipPath>
          <ClipPath id={`${id}drawing`}>
            <Rect x={centerX} y={VIEW.y} width={VIEW.width} height={VIEW.height} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${id}photo)`}>
          <G clipPath={`url(#${id}part)`} clipRule="evenodd">
            <CorkTexture x={left} y={top} width={centerX - left} height={bottom - top} />
            {GASKET.boltCenters
              .filter(({ x }) => x < centerX)
              .map(({ x, y }) => (
                <Circle key={x} cx={x} cy={y} r={12} fill="black" fillOpacity={0.1} />
              ))}
          </G>
        </G>
        <G clipPath={`url(#${id}drawing)`}>
          <Path
            d={pathData}
            fill={colors.accentSubtle}
            fillRule="evenodd"
            stroke={colors.accent}
            strokeWidth={1.75}
          />
        </G>
        <Path
          d={`M${centerX} ${VIEW.y + 4}v${VIEW.height - 8}`}
          stroke={colors.accent}
          strokeDasharray="16 4 3 4"
        />
        {GASKET.nodes
          .filter(({ x }) => x > centerX + NODE_SIZE)
          .map(({ x, y }) => (
            <Rect
              key={`${x} ${y}`}
              x={x - NODE_SIZE / 2}
              y={y - NODE_SIZE / 2}
              width={NODE_SIZE}
              height={NODE_SIZE}
              rx={1.2}
              fill={colors.surface}
              stroke={colors.accent}
              strokeWidth={1.25}
            />
          ))}
        <GasketDimensions />
      </Svg>
    </View>
  );
}

function GasketDimensions(): ReactNode {
  const { colors } = useTheme();
  const format = useFormat();
  const { centerX, top, bottom } = GASKET;
  const middle = (top + bottom) / 2;
  const lineStyle = { fill: 'none', stroke: colors.textSecondary, strokeWidth: 0.75 };
  const labelStyle = {
    fill: colors.text,
    fontFamily: FONT_FAMILIES[500],
    fontSize: typography.dimension.fontSize,
  };

  return (
    <>
      <Path
        d={`M${centerX + 4} ${top}H${DIMENSION_X + 5}M${centerX + 4} ${bottom}H${DIMENSION_X + 5}`}
        {...lineStyle}
        strokeOpacity={0.7}
      />
      <Path
        d={`M${DIMENSION_X} ${top}V${middle - LABEL_GAP / 2}m0 ${LABEL_GAP}V${bottom}`}
        {...lineStyle}
      />
      <Path
        d={`M${DIMENSION_X} ${top}l2.4 9h-4.8ZM${DIMENSION_X} ${bottom}l2.4 -9h-4.8Z`}
        fill={colors.textSecondary}
      />
      <SvgText
        transform={`translate(${DIMENSION_X + 4.5} ${middle}) rotate(-90)`}
        textAnchor="middle"
        {...labelStyle}
      >
        {format.formatLength(HEIGHT_MM, 'mm')}
      </SvgText>
      <Path d="M76 32h13.5l19.8 19.8" {...lineStyle} />
      <Path d="M109.3 51.8l-8.1 -4.7l3.4 -3.4Z" fill={colors.textSecondary} />
      <SvgText x={55} y={36.5} textAnchor="middle" {...labelStyle}>
        {`Ø ${format.formatLengthValue(BOLT_HOLE_DIAMETER_MM, 'mm')}`}
      </SvgText>
    </>
  );
}

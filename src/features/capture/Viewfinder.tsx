import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing, useLayout, useTheme } from '../../ui/theme';

const BRACKET_SIZE = 28;
const BRACKET_PATH = 'M2 26V10a8 8 0 0 1 8-8h16';
/** The rotation of each bracket, in rows from the top left. */
const BRACKET_ROTATIONS = [
  ['0deg', '90deg'],
  ['270deg', '180deg'],
];

interface ViewfinderProps {
  /** True when no camera image is behind it. */
  readonly isDimmed: boolean;
  readonly children?: ReactNode;
}

/** Four corner brackets around centred content. It takes the remaining height of its parent. */
export function Viewfinder({ isDimmed, children }: ViewfinderProps): ReactNode {
  const { colors } = useTheme();
  const { panelPadding } = useLayout();

  return (
    <View style={[styles.viewfinder, { marginHorizontal: panelPadding + spacing.xs }]}>
      <View aria-hidden style={[styles.brackets, { direction: 'ltr' }]}>
        {BRACKET_ROTATIONS.map((rotations, rowIndex) => (
          <View key={rowIndex} style={styles.bracketRow}>
            {rotations.map((rotate) => (
              <View key={rotate} style={{ transform: [{ rotate }] }}>
                <Svg width={BRACKET_SIZE} height={BRACKET_SIZE} fill="none" strokeLinecap="round">
                  <Path d={BRACKET_PATH} stroke="black" strokeOpacity={0.25} strokeWidth={3.5} />
                  <Path
                    d={BRACKET_PATH}
                    stroke={colors.text}
                    strokeOpacity={isDimmed ? 0.25 : 1}
                    strokeWidth={1.5}
                  />
                </Svg>
              </View>
            ))}
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'center', marginVertical: 14, pointerEvents: 'box-none' },
  brackets: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  bracketRow: { flexDirection: 'row', justifyContent: 'space-between' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutDirection } from '../../i18n/useLayoutDirection';
import { MaxFontScaleContext } from '../components/Text';
import type { PanelInsets } from '../components/ToolPanel';
import { useTopBarHeight } from '../components/TopBar';
import { LARGE_TEXT_FONT_SCALE, useLayout } from '../theme';

interface ViewerStatusProps {
  readonly panelInsets: PanelInsets;
  readonly children: ReactNode;
}

/** Centres what replaces the model between the top bar and the panel. It cannot scroll. */
export function ViewerStatus({ panelInsets, children }: ViewerStatusProps): ReactNode {
  const { panelPadding } = useLayout();
  const { left, right, bottom } = panelInsets;
  const top = useTopBarHeight() + (panelInsets.top ?? 0);
  const [start, end] = useLayoutDirection() === 'rtl' ? [right, left] : [left, right];

  return (
    <View style={[styles.area, { top, bottom, start, end, paddingHorizontal: panelPadding }]}>
      <MaxFontScaleContext value={LARGE_TEXT_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', justifyContent: 'center', pointerEvents: 'box-none' },
});

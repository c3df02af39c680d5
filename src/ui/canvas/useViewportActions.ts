import { useLingui } from '@lingui/react/macro';
import type { AccessibilityProps } from 'react-native';

import { centerViewOn, type Viewport } from './useViewport';
import { getRectCenter } from './viewTransform';

const ZOOM_FACTOR = 2;
/** The share of the frame by which one action moves the drawing. */
const PAN_FRACTION = 0.5;

type ViewportActions = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;

/** Returns the props that let a screen reader or a switch zoom and pan `viewport`. */
export function useViewportActions(viewport: Viewport): ViewportActions {
  const { t } = useLingui();
  const actions = [
    { name: 'zoomIn', label: t`Zoom in`, factor: ZOOM_FACTOR, x: 0, y: 0 },
    { name: 'zoomOut', label: t`Zoom out`, factor: 1 / ZOOM_FACTOR, x: 0, y: 0 },
    { name: 'panLeft', label: t`Move left`, factor: 1, x: -1, y: 0 },
    { name: 'panRight', label: t`Move right`, factor: 1, x: 1, y: 0 },
    { name: 'panUp', label: t`Move up`, factor: 1, x: 0, y: -1 },
    { name: 'panDown', label: t`Move down`, factor: 1, x: 0, y: 1 },
  ];

  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const action = actions.find(({ name }) => name === nativeEvent.actionName);
      if (action) {
        const frame = viewport.fitFrame.get();
        const center = getRectCenter(frame);
        const target = {
          x: center.x - action.x * PAN_FRACTION * frame.width,
          y: center.y - action.y * PAN_FRACTION * frame.height,
        };
        centerViewOn(viewport, target, action.factor);
      }
    },
  };
}

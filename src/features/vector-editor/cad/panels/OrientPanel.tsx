import { useLingui } from '@lingui/react/macro';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import VerticalMirror from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import HorizontalMirror from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import type { ReactNode } from 'react';

import { createRotation, createScaling, type Matrix3 } from '../../../../core/geometry/matrix3';
import { transformDocument } from '../../document/placement';
import type { PanelProps } from '../../panels/panelProps';
import { ToolGrid } from './ToolGrid';
import { ToolHeading } from './ToolHeading';

/** Written out, because the sine and cosine of a right angle are not exact. */
const CLOCKWISE_QUARTER_TURN: Matrix3 = [0, 1, 0, -1, 0, 0, 0, 0, 1];

export function OrientPanel({ editor, cadTools, openEntry }: PanelProps): ReactNode {
  const { t } = useLingui();
  const transformPart = (matrix: Matrix3): void =>
    editor.editGeometry((current) => transformDocument(current, matrix));

  const typeAngle = (): void =>
    openEntry({
      label: t`Rotate by`,
      value: null,
      unit: 'degree',
      fractionDigits: 1,
      min: -360,
      max: 360,
      hint: t`A positive angle turns the part anticlockwise.`,
      onApply: (angleDeg) => transformPart(createRotation((angleDeg * Math.PI) / 180)),
    });

  return (
    <>
      <ToolHeading
        cadTools={cadTools}
        title={t`Flip and rotate`}
        detail={t`Tap a straight edge to make it level or upright.`}
      />
      <ToolGrid
        columnCount={4}
        actions={[
          {
            label: t`Flip left–right`,
            icon: VerticalMirror,
            onPress: () => transformPart(createScaling(-1, 1)),
          },
          {
            label: t`Flip up–down`,
            icon: HorizontalMirror,
            onPress: () => transformPart(createScaling(1, -1)),
          },
          {
            label: t`Rotate 90°`,
            icon: RotateCwSquare,
            onPress: () => transformPart(CLOCKWISE_QUARTER_TURN),
          },
          { label: t`Any angle`, icon: DraftingCompass, onPress: typeAngle },
        ]}
      />
    </>
  );
}

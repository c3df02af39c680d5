import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import {
  computeMaxSagitta,
  computeSagitta,
  moveNode,
  setSagitta,
} from '../../../core/geometry/editing/nodes';
import { NumericFieldRow } from '../../../ui/components/NumericFieldRow';
import { getCoordinateRange } from '../cad/useLengthEntries';
import { findSelectedNode, getEditedSegmentIndex, type SelectedNode } from '../document/selection';
import { LengthField } from './LengthField';
import type { PanelProps } from './panelProps';

/** The position of the selected node, and the bend of the segment after it. */
export function NodeFields({ editor, lengthEntries: { typePathLength } }: PanelProps): ReactNode {
  const { t } = useLingui();
  const { paths, selection, unit, editContour } = editor;
  const node = findSelectedNode(paths, selection);
  const labels = { x: t`X`, y: t`Y` };
  const bendField = {
    label: t`Bend`,
    lengthMm: node && computeSagitta(node.path.contour, getEditedSegmentIndex(node)),
  };

  function typeCoordinate({ path, nodeIndex }: SelectedNode, axis: 'x' | 'y'): void {
    const point = path.contour.vertices[nodeIndex];
    typePathLength({
      label: labels[axis],
      lengthMm: point[axis],
      ...getCoordinateRange(unit),
      hint:
        axis === 'x' ? t`Larger values move the node right.` : t`Larger values move the node up.`,
      onApply: (lengthMm) =>
        editContour(path, moveNode(path.contour, nodeIndex, { ...point, [axis]: lengthMm })),
    });
  }

  function typeBend(selectedNode: SelectedNode): void {
    const { path } = selectedNode;
    const segmentIndex = getEditedSegmentIndex(selectedNode);
    const maxMm = computeMaxSagitta(path.contour, segmentIndex);
    typePathLength({
      ...bendField,
      minMm: -maxMm,
      maxMm,
      hint: t`How far the edge with the blue dot bows out. 0 is straight, and less than 0 bows in.`,
      onApply: (sagitta) => editContour(path, setSagitta(path.contour, segmentIndex, sagitta)),
    });
  }

  return (
    <NumericFieldRow>
      {(['x', 'y'] as const).map((axis) => (
        <LengthField
          key={axis}
          label={labels[axis]}
          lengthMm={node && node.path.contour.vertices[node.nodeIndex][axis]}
          unit={unit}
          onPress={node ? () => typeCoordinate(node, axis) : undefined}
        />
      ))}
      <LengthField {...bendField} unit={unit} onPress={node ? () => typeBend(node) : undefined} />
    </NumericFieldRow>
  );
}

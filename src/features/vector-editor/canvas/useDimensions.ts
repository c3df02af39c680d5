import { useLingui } from '@lingui/react/macro';

import { computeBounds, getBoundsCenter } from '../../../core/geometry/bounds';
import { recognizeCircle } from '../../../core/geometry/circle';
import { convertToUnit } from '../../../core/units';
import { getLengthFractionDigits } from '../../../i18n/measurementUnits';
import { useFormat } from '../../../i18n/useFormat';
import {
  createOverallDimensions,
  type DrawingDimension,
} from '../../../ui/canvas/dimensions/drawingDimensions';
import type { Drawing } from '../document/drawing';
import type { EditorTab } from '../tools';
import type { OutlineEditorModel } from '../useOutlineEditor';

/** Each label is a native view that moves every frame. Further holes are labelled when selected. */
const MAX_HOLE_LABEL_COUNT = 12;
const MAX_COLLAPSE_MARKER_COUNT = 3;

/** Returns the drawing that the dimensions of `tab` measure. */
export function getMeasuredDrawing({ drawing, cut }: OutlineEditorModel, tab: EditorTab): Drawing {
  return tab === 'kerf' ? (cut.drawing ?? drawing) : drawing;
}

export function useDimensions(editor: OutlineEditorModel, tab: EditorTab): DrawingDimension[] {
  const { t } = useLingui();
  const format = useFormat();
  const { unit, selection, paths, cut, vectorDocument } = editor;
  const { extremes, roundHoles } = getMeasuredDrawing(editor, tab);
  const uncertaintyMm = vectorDocument?.traceSummary.uncertaintyMm ?? null;

  const hasCollapseMarkers = tab === 'kerf' && cut.collapsedPathIds.size > 0;

  function formatOverallLength(lengthMm: number): string {
    if (uncertaintyMm === null) {
      return format.formatLength(lengthMm, unit);
    }
    // Rounded up, so that the displayed bound still holds.
    const digits = getLengthFractionDigits(unit);
    const bound = Math.ceil(convertToUnit(uncertaintyMm, unit) * 10 ** digits) / 10 ** digits;
    return `${format.formatLengthValue(lengthMm, unit)} ± ${format.formatMeasurement(bound, unit, digits)}`;
  }

  function formatDiameter(radiusMm: number): string {
    const formatLength = unit === 'px' ? format.formatLength : format.formatLengthValue;
    return `Ø ${formatLength(2 * radiusMm, unit)}`;
  }

  function createHoleDimensions(): DrawingDimension[] {
    const selectedPathId = selection?.nodeIndex === null ? selection.pathId : null;
    const labelCount = tab === 'trace' || tab === 'kerf' ? MAX_HOLE_LABEL_COUNT : 0;
    const holes = roundHoles.filter(
      ({ pathId }, index) => index < labelCount || pathId === selectedPathId,
    );
    return holes.map(({ pathId, circle }, index) => ({
      id: `diameter-${index}`,
      label: formatDiameter(circle.radius),
      variant: tab !== 'nodes' && pathId === selectedPathId ? 'selected' : 'default',
      anchor: {
        kind: 'diameter',
        circle,
        hasLeader: (index === 0 && !hasCollapseMarkers) || pathId === selectedPathId,
      },
    }));
  }

  function createCollapseMarkers(): DrawingDimension[] {
    return paths
      .map((path, index) => ({ path, number: index + 1 }))
      .filter(({ path }) => cut.collapsedPathIds.has(path.id))
      .slice(0, MAX_COLLAPSE_MARKER_COUNT)
      .map(({ path: { contour }, number }, index) => {
        const circle = recognizeCircle(contour);
        return {
          id: `collapse-${index}`,
          label: circle ? formatDiameter(circle.radius) : t`Contour ${number}`,
          variant: 'warning',
          anchor: { kind: 'marker', point: getBoundsCenter(computeBounds([contour])) },
        };
      });
  }

  return [
    ...(extremes && tab !== 'nodes' ? createOverallDimensions(extremes, formatOverallLength) : []),
    ...createHoleDimensions(),
    ...(hasCollapseMarkers ? createCollapseMarkers() : []),
  ];
}

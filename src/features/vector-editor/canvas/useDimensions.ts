import { useLingui } from '@lingui/react/macro';

import { computeBounds, getBoundsCenter } from '../../../core/geometry/bounds';
import { recognizeCircle } from '../../../core/geometry/circle';
import { MIN_SEGMENT_LENGTH_MM } from '../../../core/geometry/editing/nodes';
import { isSlot } from '../../../core/geometry/hole';
import { convertToUnit } from '../../../core/units';
import { getLengthFractionDigits } from '../../../i18n/measurementUnits';
import { useFormat } from '../../../i18n/useFormat';
import {
  createOverallDimensions,
  type DrawingDimension,
} from '../../../ui/canvas/dimensions/drawingDimensions';
import { LARGE_TEXT_FONT_SCALE, useLayout } from '../../../ui/theme';
import { canRescale, createOverallLength, type ScalingLength } from '../cad/measurement';
import type { CadTools } from '../cad/useCadTools';
import type { LengthEntries, ScalingDimensionId } from '../cad/useLengthEntries';
import type { Drawing } from '../document/drawing';
import { findHolePath } from '../document/holeEdits';
import type { EditorTab } from '../tools';
import type { OutlineEditorModel } from '../useOutlineEditor';

/** Each label is a native view that moves every frame. Further holes are labelled when selected. */
const MAX_HOLE_LABEL_COUNT = 12;
/** On a shorter canvas, a ± would reach the toolbar, and a hole's leader would cover the part. */
const MIN_DETAILED_HEIGHT_PT = 180;

/** Returns the drawing that the dimensions of `tab` measure. */
export function getMeasuredDrawing({ drawing, cut }: OutlineEditorModel, tab: EditorTab): Drawing {
  return tab === 'kerf' ? (cut.drawing ?? drawing) : drawing;
}

interface DimensionOptions {
  readonly tab: EditorTab;
  readonly cadTools: CadTools;
  /** Null makes the labels read-only. */
  readonly lengthEntries: LengthEntries | null;
  readonly typedDimensionId: string | undefined;
  /** Of the canvas between the top bar and the toolbar. */
  readonly visibleHeight: number;
}

export function useDimensions(
  editor: OutlineEditorModel,
  { tab, cadTools, lengthEntries, typedDimensionId, visibleHeight }: DimensionOptions,
): DrawingDimension[] {
  const { t } = useLingui();
  const format = useFormat();
  const { fontScale } = useLayout();
  const { unit, selection, paths, cut, vectorDocument } = editor;
  const { tool, measurement, openHole } = cadTools;
  const { extremes, bounds, roundHoles } = getMeasuredDrawing(editor, tab);
  const hasRoomForDetail =
    visibleHeight >= MIN_DETAILED_HEIGHT_PT * Math.min(fontScale, LARGE_TEXT_FONT_SCALE);
  const uncertaintyMm = vectorDocument?.traceSummary.uncertaintyMm ?? null;
  // The Kerf tab measures the cut path, which a caliper cannot.
  const entries = tab === 'kerf' ? null : lengthEntries;
  const hasCollapseMarkers = tab === 'kerf' && cut.collapsedPathIds.size > 0;
  const hasFaultMarks = hasCollapseMarkers || (tab === 'kerf' && cut.unreachableEdges.length > 0);

  function formatOverallLength(lengthMm: number): string {
    if (uncertaintyMm === null || !hasRoomForDetail) {
      return format.formatLength(lengthMm, unit);
    }
    // Rounded up, so that the displayed bound still holds.
    const digits = getLengthFractionDigits(unit);
    const bound = Math.ceil(convertToUnit(uncertaintyMm, unit) * 10 ** digits) / 10 ** digits;
    return format.formatTolerance(convertToUnit(lengthMm, unit), bound, unit);
  }

  function formatDiameter(radiusMm: number): string {
    const formatLength = unit === 'px' ? format.formatLength : format.formatLengthValue;
    return `Ø ${formatLength(2 * radiusMm, unit)}`;
  }

  function createScalingHandler(
    id: ScalingDimensionId,
    scalingLength: ScalingLength,
  ): (() => void) | undefined {
    return entries && canRescale(scalingLength)
      ? () => entries.typeScalingLength(id, scalingLength)
      : undefined;
  }

  function createTypedOverallDimensions(): DrawingDimension[] {
    if (!extremes || !bounds || tab === 'nodes' || tool?.kind === 'mirror') {
      return [];
    }
    const accessibilityLabels = { width: t`Type the width`, height: t`Type the height` };
    return createOverallDimensions(extremes, formatOverallLength).map((dimension) => {
      const id = dimension.id === 'width' ? 'width' : 'height';
      return {
        ...dimension,
        variant: id === typedDimensionId ? 'selected' : 'default',
        accessibilityLabel: accessibilityLabels[id],
        onPress: createScalingHandler(id, createOverallLength(bounds[id])),
      };
    });
  }

  function createMeasuredDimensions(): DrawingDimension[] {
    if (!measurement || measurement.length < MIN_SEGMENT_LENGTH_MM) {
      return [];
    }
    const { start, end, length } = measurement;
    return [
      {
        id: 'distance',
        label: format.formatLength(length, unit, 'fine'),
        variant: 'selected',
        accessibilityLabel: t`Type the distance`,
        onPress: createScalingHandler('distance', measurement),
        anchor: { kind: 'distance', start, end },
      },
    ];
  }

  function typeDiameter(pathId: string): void {
    const holePath = findHolePath(editor, pathId);
    if (holePath) {
      entries?.typeDiameter(holePath, openHole(holePath));
    }
  }

  function createHoleDimensions(): DrawingDimension[] {
    const selectedPathId = selection?.nodeIndex === null ? selection.pathId : null;
    const hasLeader = (pathId: string, index: number): boolean =>
      selectedPathId === null
        ? index === 0 && !hasFaultMarks && hasRoomForDetail
        : pathId === selectedPathId;
    const labelCount = tab === 'trace' || tab === 'kerf' ? MAX_HOLE_LABEL_COUNT : 0;
    const holes = roundHoles.filter(
      ({ pathId }, index) => index < labelCount || pathId === selectedPathId,
    );
    // A hole that is only roughly round has no exact circle to label until its size is typed.
    const edited = cadTools.holePath;
    if (edited && !isSlot(edited.hole) && !holes.some(({ pathId }) => pathId === edited.pathId)) {
      const { center, diameter } = edited.hole;
      holes.push({ pathId: edited.pathId, circle: { center, radius: diameter / 2 } });
    }
    return holes.map(({ pathId, circle }, index) => ({
      id: `diameter-${index}`,
      label: formatDiameter(circle.radius),
      variant: pathId === selectedPathId ? 'selected' : 'default',
      accessibilityLabel: t`Type the diameter`,
      onPress: entries ? () => typeDiameter(pathId) : undefined,
      anchor: { kind: 'diameter', circle, hasLeader: hasLeader(pathId, index) },
    }));
  }

  /** Labels the first collapsed contour. More labels would overlap, so the others only get a ring. */
  function createCollapseMarkers(): DrawingDimension[] {
    const index = paths.findIndex(({ id }) => cut.collapsedPathIds.has(id));
    if (index < 0) {
      return [];
    }
    const { contour } = paths[index];
    const circle = recognizeCircle(contour);
    const number = index + 1;
    return [
      {
        id: 'collapse',
        label: circle ? formatDiameter(circle.radius) : t`Contour ${number}`,
        variant: 'warning',
        anchor: { kind: 'marker', point: getBoundsCenter(computeBounds([contour])) },
      },
    ];
  }

  return [
    ...createTypedOverallDimensions(),
    ...createMeasuredDimensions(),
    ...createHoleDimensions(),
    ...(hasCollapseMarkers ? createCollapseMarkers() : []),
  ];
}

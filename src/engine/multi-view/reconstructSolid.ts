import { computePointBounds } from '../../core/geometry/bounds';
import { recognizeCircle } from '../../core/geometry/circle';
import { getBoundsSize3 } from '../../core/geometry/vector3';
import type {
  MeasuredSize,
  View,
  ViewLabel,
  ViewStatus,
  ViewStatuses,
} from '../../core/mesh/views';
import { EngineError } from '../protocol/EngineError';
import type { Reconstruction } from '../protocol/meshApi';
import { buildSolid, type BuiltSolid } from './buildSolid';
import { estimateShape, type ShapeEstimate } from './estimateShape';
import { fitProfiles } from './fitProfiles';
import { createObservation, type Observation } from './Observation';
import { selectConsistentViews } from './selectConsistentViews';
import type { ViewTrace } from './traceView';
import { AXES, PLANE_AXES, VIEW_FRAMES } from './viewFrames';

export interface TracedView extends Pick<View, 'label' | 'quarterTurnCount'> {
  readonly trace: ViewTrace;
}

function describeViews(views: readonly TracedView[], used: readonly Observation[]): ViewStatuses {
  function describeView(label: ViewLabel): ViewStatus {
    const view = views.find((candidate) => candidate.label === label);
    if (!view) {
      return { kind: 'missing' };
    }
    return used.some((observation) => observation.label === label)
      ? { kind: 'used' }
      : { kind: 'retake', reason: typeof view.trace === 'string' ? view.trace : 'mismatch' };
  }
  return {
    front: describeView('front'),
    back: describeView('back'),
    left: describeView('left'),
    right: describeView('right'),
    top: describeView('top'),
  };
}

function showsDepth(observations: readonly Observation[]): boolean {
  return observations.some(({ label }) => VIEW_FRAMES[label].plane !== VIEW_FRAMES.front.plane);
}

function assertMeasuredSize(measuredSize: MeasuredSize): void {
  for (const [name, length] of Object.entries(measuredSize)) {
    if (length !== null && !(length > 0 && Number.isFinite(length))) {
      throw new EngineError(
        'solidInvalid',
        `${name} must be positive and finite, received ${length}`,
      );
    }
  }
}

/** A measured size replaces the estimate of its own axis. Both axes of a round outline take it. */
function applyMeasuredSize(
  { silhouettes, size }: ShapeEstimate,
  { widthMm, depthMm, heightMm }: MeasuredSize,
): number[] {
  const measured = [widthMm, depthMm, heightMm];
  const roundAxes = fitProfiles(silhouettes, size)
    .filter(({ contours }) => recognizeCircle(contours[0]))
    .flatMap(({ plane }) => PLANE_AXES[plane]);
  const diameter = roundAxes.map((axis) => measured[axis]).find((length) => length !== null);
  return AXES.map(
    (axis) => measured[axis] ?? (roundAxes.includes(axis) ? diameter : null) ?? size[axis],
  );
}

/**
 * Scales `estimate` uniformly to the width that the typed scale gives the front outline. The typed
 * length already excludes the parallax, which must not be corrected twice.
 */
function applyTypedScale(estimate: ShapeEstimate, front: Observation): ShapeEstimate {
  if (front.typedScale === undefined) {
    return estimate;
  }
  const widthMm = front.typedScale * computePointBounds(front.silhouette[0]).width;
  const factor = widthMm / estimate.size[0];
  return { ...estimate, size: estimate.size.map((length) => factor * length) };
}

/** Returns the measured depth in the unit of `front`, or 0 without one. */
function getAssumedDepth({ depthMm }: MeasuredSize, { typedScale = 1 }: Observation): number {
  return (depthMm ?? 0) / typedScale;
}

async function buildFromObservations(
  observations: readonly Observation[],
  front: Observation,
  measuredSize: MeasuredSize,
): Promise<BuiltSolid | null> {
  const estimate = estimateShape(observations, getAssumedDepth(measuredSize, front));
  if (!estimate) {
    return null;
  }
  const size = applyMeasuredSize(applyTypedScale(estimate, front), measuredSize);
  return buildSolid(fitProfiles(estimate.silhouettes, size), size);
}

/** Builds the intersection of the silhouettes of `views`, which have unique labels. */
export async function reconstructSolid(
  views: readonly TracedView[],
  measuredSize: MeasuredSize,
): Promise<Reconstruction> {
  assertMeasuredSize(measuredSize);
  const observations = views.flatMap(({ label, quarterTurnCount, trace }) =>
    typeof trace === 'string' ? [] : createObservation(trace, label, quarterTurnCount),
  );
  const front = observations.find(({ label }) => label === 'front');
  if (!front) {
    return { status: 'frontNeeded', viewStatuses: describeViews(views, observations) };
  }
  const used = selectConsistentViews(observations, getAssumedDepth(measuredSize, front));
  const viewStatuses = describeViews(views, used);
  if (!showsDepth(used) && measuredSize.depthMm === null) {
    return { status: showsDepth(observations) ? 'noOverlap' : 'depthNeeded', viewStatuses };
  }
  const solid = await buildFromObservations(used, front, measuredSize);
  if (!solid) {
    return { status: 'noOverlap', viewStatuses };
  }
  return {
    status: 'built',
    viewStatuses,
    bodies: solid.bodies,
    sizeMm: getBoundsSize3(solid.metrics.bounds),
    isCalibrated: front.isCalibrated || front.typedScale !== undefined,
  };
}

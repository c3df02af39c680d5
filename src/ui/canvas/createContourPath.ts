import { FillType, Skia, type SkPath, type SkPathBuilder } from '@shopify/react-native-skia';

import { countSegments, getSegment, type Contour, type Segment } from '../../core/geometry/contour';
import { createPolarPoint } from '../../core/geometry/point';
import { computeArc } from '../../core/geometry/segment';

/** Appends a line, or an arc as exact conics of at most a quarter turn each. */
function appendSegment(builder: SkPathBuilder, segment: Segment): void {
  const arc = computeArc(segment);
  if (!arc) {
    builder.lineTo(segment.end.x, segment.end.y);
    return;
  }
  const conicCount = Math.ceil(Math.abs(arc.sweepRad) / (Math.PI / 2));
  const stepRad = arc.sweepRad / conicCount;
  const weight = Math.cos(stepRad / 2);
  for (let index = 1; index <= conicCount; index++) {
    const endAngleRad = arc.startAngleRad + stepRad * index;
    const control = createPolarPoint(arc.center, arc.radius / weight, endAngleRad - stepRad / 2);
    const end = createPolarPoint(arc.center, arc.radius, endAngleRad);
    builder.conicTo(control.x, control.y, end.x, end.y, weight);
  }
}

/** Returns all `contours` as one even-odd path in drawing space, so that they cost one draw call. */
export function createContourPath(contours: readonly Contour[]): SkPath {
  const builder = Skia.PathBuilder.Make().setFillType(FillType.EvenOdd);
  for (const contour of contours.filter(({ vertices }) => vertices.length > 0)) {
    builder.moveTo(contour.vertices[0].x, contour.vertices[0].y);
    for (let index = 0; index < countSegments(contour); index++) {
      appendSegment(builder, getSegment(contour, index));
    }
    if (contour.closed) {
      builder.close();
    }
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

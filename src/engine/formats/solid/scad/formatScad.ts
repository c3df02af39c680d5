import { MM_PER_INCH, type DrawingUnit } from '../../../../core/units';
import type { ResolvedSource } from '../../../solids/SolidResolver';
import { EXPORT_TESSELLATION } from '../../../solids/tessellation';
import { formatCustomizerParameters } from './customizerParameters';
import { PRESET_TEMPLATES } from './presetTemplates';
import { serializeBodies } from './serializeCsg';
import { serializeMesh } from './serializeMesh';

/** Divides circles as `countCircleSegments` does. */
const CIRCLE_DEFINITIONS = `/* [Hidden] */
// Largest distance between a curve and its chords
toleranceMm = ${EXPORT_TESSELLATION.tolerance};

function countSegments(radius) =
  4 * ceil(max(${EXPORT_TESSELLATION.minCircleSegmentCount}, 180 / acos(max(0, 1 - toleranceMm / radius))) / 4);

module disc(diameter) {
  circle(d = diameter, $fn = countSegments(diameter / 2));
}`;

interface ScadOptions {
  /** A single line. */
  readonly title: string;
  /** A single line. */
  readonly description: string;
  readonly unit: DrawingUnit;
}

function formatDefinitions(source: ResolvedSource): string[] {
  switch (source.kind) {
    case 'preset':
      return [
        ['/* [Dimensions] */', ...formatCustomizerParameters(source.model)].join('\n'),
        CIRCLE_DEFINITIONS,
        PRESET_TEMPLATES[source.model.preset].trim(),
      ];
    case 'csg':
      return [CIRCLE_DEFINITIONS, serializeBodies(source.bodies)];
    case 'imported':
      return [serializeMesh(source.mesh)];
  }
}

/** Writes a preset as its parametric template, an import as a polyhedron, and any other solid as its CSG tree. */
export function formatScad(
  source: ResolvedSource,
  { title, description, unit }: ScadOptions,
): string {
  const header = `// ${title}\n// ${description}`;
  const definitions = formatDefinitions(source);
  const instance =
    unit === 'in'
      ? `// The dimensions above are millimetres; the result is in inches.\nscale(1 / ${MM_PER_INCH}) part();`
      : 'part();';
  return `${[header, ...definitions, instance].join('\n\n')}\n`;
}

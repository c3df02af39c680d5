import { MM_PER_INCH, type DrawingUnit } from '../../../../core/units';
import type { SolidSource } from '../../../protocol/solidApi';
import { EXPORT_TESSELLATION } from '../../../solids/tessellation';
import { formatCustomizerParameters } from './customizerParameters';
import { PRESET_TEMPLATES } from './presetTemplates';
import { serializeBodies } from './serializeCsg';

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

/** Writes a preset as its parametric template, and any other solid as its CSG tree. */
export function formatScad(source: SolidSource, { title, description, unit }: ScadOptions): string {
  const header = `// ${title}\n// ${description}`;
  const definitions =
    source.kind === 'preset'
      ? [
          ['/* [Dimensions] */', ...formatCustomizerParameters(source.model)].join('\n'),
          CIRCLE_DEFINITIONS,
          PRESET_TEMPLATES[source.model.preset].trim(),
        ]
      : [CIRCLE_DEFINITIONS, serializeBodies(source.bodies)];
  const instance =
    unit === 'in'
      ? `// The dimensions above are millimetres; the result is in inches.\nscale(1 / ${MM_PER_INCH}) part();`
      : 'part();';
  return `${[header, ...definitions, instance].join('\n\n')}\n`;
}

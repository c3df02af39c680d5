import { type } from 'arktype';

import type { CsgBody } from '../../core/geometry/csg';
import { buildModelBodies } from '../../core/presets/parametricModel';
import { PARAMETRIC_MODEL_SCHEMA } from '../../core/presets/validation';
import { EngineError } from '../protocol/EngineError';
import type { SolidSource } from '../protocol/solidApi';

/** A source that describes its solid as CSG trees. */
export type ModelSource = Extract<SolidSource, { kind: 'preset' | 'csg' }>;

/** Returns at least one body. Throws `solidInvalid` or `solidEmpty`. */
export function buildSourceBodies(source: ModelSource): readonly CsgBody[] {
  switch (source.kind) {
    case 'preset': {
      const model = PARAMETRIC_MODEL_SCHEMA(source.model);
      if (model instanceof type.errors) {
        throw new EngineError('solidInvalid', model.summary);
      }
      return buildModelBodies(model);
    }
    case 'csg':
      if (source.bodies.length === 0) {
        throw new EngineError('solidEmpty', 'source.bodies is empty');
      }
      return source.bodies;
  }
}

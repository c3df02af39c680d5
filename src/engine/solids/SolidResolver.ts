import type { Contour } from '../../core/geometry/contour';
import { extrudeContours } from '../../core/geometry/csg';
import { MIN_EXTRUSION_DEPTH_MM } from '../../core/mesh/meshLimits';
import type { CallContext } from '../CallContext';
import { ImportedMeshCache, type ImportedMesh } from '../meshes/import/ImportedMeshCache';
import { EngineError } from '../protocol/EngineError';
import type { ExtrusionSource, SolidSource } from '../protocol/solidApi';
import { LastValueCache } from '../LastValueCache';
import { loadManifold } from './manifoldModule';
import { resolveProfile } from './resolveProfile';
import type { ModelSource } from './solidSource';

export type ResolvedSource = ModelSource | ({ readonly kind: 'imported' } & ImportedMesh);

/** Turns any source into a model or a mesh, and caches the last profile and the last file. */
export class SolidResolver {
  private readonly importedMeshes = new ImportedMeshCache();
  private readonly profiles = new LastValueCache<Contour[]>();

  async resolveSource(source: SolidSource, context: CallContext): Promise<ResolvedSource> {
    switch (source.kind) {
      case 'imported':
        return { kind: 'imported', ...(await this.importedMeshes.loadMesh(source, context)) };
      case 'extrusion':
        return this.resolveExtrusion(source);
      default:
        return source;
    }
  }

  private async resolveExtrusion({ contours, depthMm }: ExtrusionSource): Promise<ModelSource> {
    // The upper limit is the screen's, because an uncalibrated depth is in pixels.
    if (!(depthMm >= MIN_EXTRUSION_DEPTH_MM && Number.isFinite(depthMm))) {
      throw new EngineError(
        'solidInvalid',
        `depthMm must be finite and at least ${MIN_EXTRUSION_DEPTH_MM}, received ${depthMm}`,
      );
    }
    const manifold = await loadManifold();
    const profile = this.profiles.getValue([contours], () => resolveProfile(contours, manifold));
    if (profile.length === 0) {
      throw new EngineError('solidEmpty', `None of ${contours.length} contours encloses an area`);
    }
    return {
      kind: 'csg',
      bodies: [{ name: 'extrusion', node: extrudeContours(profile, depthMm) }],
    };
  }
}

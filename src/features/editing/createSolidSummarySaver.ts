import { estimatePrint } from '../../core/print/printEstimate';
import type { PrintGeometry } from '../../core/print/printGeometry';
import type { PrintSettings } from '../../core/print/printSettings';
import type { EngineClient } from '../../engine/client/EngineClient';
import { LatestCallRunner } from '../../engine/client/LatestCallRunner';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import type { SolidSource } from '../../engine/protocol/solidApi';
import type { Storage } from '../../storage/Storage';

/**
 * Returns the function that stores a solid's thumbnails, statistics and print figures. Call it after
 * the save that stored the print settings, and do not wait for it: the system pauses the engine in the
 * background. The same `source` object is not rendered twice.
 */
export function createSolidSummarySaver(
  { writer, meshes, printEstimates }: Storage,
  engine: EngineClient,
  projectId: string,
): (source: SolidSource, printSettings: PrintSettings) => void {
  const runner = new LatestCallRunner();
  let summarized: { readonly source: SolidSource; readonly geometry: PrintGeometry } | null = null;

  async function saveSummary(source: SolidSource, printSettings: PrintSettings): Promise<void> {
    if (summarized?.source !== source) {
      const thumbnails = await engine.call('renderSolidThumbnails', { source });
      await writer.commitChanges(projectId, writer.createThumbnailChange(projectId, thumbnails));
      const { printGeometry, metrics } = await engine.call('previewSolid', {
        source,
        quality: 'full',
      });
      if (source.kind !== 'preset') {
        await writer.commitChanges(projectId, meshes.createStatisticsChange(projectId, metrics));
      }
      summarized = { source, geometry: printGeometry };
    }
    const estimate = estimatePrint(summarized.geometry, printSettings);
    await writer.commitChanges(projectId, printEstimates.createEstimateChange(projectId, estimate));
  }

  return (source, printSettings) => {
    runner
      .runLatest(() => saveSummary(source, printSettings))
      .catch((error: unknown) => {
        if (!hasEngineErrorCode(error, 'cancelled')) {
          console.warn(`Could not update the thumbnails and estimate of ${projectId}`, error);
        }
      });
  };
}

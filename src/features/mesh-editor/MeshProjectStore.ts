import { listFilePaths, type MeshDesign } from '../../core/mesh/meshDesign';
import type { PrintSettings } from '../../core/print/printSettings';
import type { EngineClient } from '../../engine/client/EngineClient';
import type { SolidSource } from '../../engine/protocol/solidApi';
import type { Storage } from '../../storage/Storage';
import { createSolidSummarySaver } from '../editing';

/** Everything that the editor saves. */
export interface MeshContent {
  readonly design: MeshDesign;
  /** The solid of `design`. */
  readonly source: SolidSource | null;
  readonly printSettings: PrintSettings;
}

/** The storage of one open mesh project. */
export class MeshProjectStore {
  private readonly saveSolidSummary: ReturnType<typeof createSolidSummarySaver>;
  private isSummaryPaused = false;
  private pendingSummary: MeshContent | null = null;

  constructor(
    private readonly storage: Storage,
    engine: EngineClient,
    private readonly projectId: string,
    private savedDesign: MeshDesign,
  ) {
    this.saveSolidSummary = createSolidSummarySaver(storage, engine, projectId);
  }

  readonly saveContent = async (content: MeshContent): Promise<void> => {
    const { writer, meshes, printEstimates } = this.storage;
    await writer.commitEdit(
      this.projectId,
      meshes.createDesignChange(this.projectId, content.design, this.savedDesign),
      printEstimates.createSettingsChange(this.projectId, content.printSettings),
    );
    this.savedDesign = content.design;
    this.saveSummary(content);
  };

  /** Starts to update the thumbnails and the stored figures. */
  saveSummary(content: MeshContent): void {
    this.pendingSummary = this.isSummaryPaused ? content : null;
    if (content.source && !this.isSummaryPaused) {
      this.saveSolidSummary(content.source, content.printSettings);
    }
  }

  /** Thumbnails occupy the engine for most of a second, which would stall a drag. */
  setSummaryPaused(isPaused: boolean): void {
    this.isSummaryPaused = isPaused;
    if (this.pendingSummary) {
      this.saveSummary(this.pendingSummary);
    }
  }

  /** Reads the design again, after another screen may have changed it. */
  async reloadDesign(): Promise<MeshDesign> {
    this.savedDesign = await this.storage.meshes.getDesign(this.projectId);
    return this.savedDesign;
  }

  /** Keeps the files of `design` until `releaseFiles`, so that undo can restore it. */
  retainFiles(design: MeshDesign): void {
    listFilePaths(design).forEach((path) => this.storage.writer.retainFile(this, path));
  }

  releaseFiles(): Promise<void> {
    return this.storage.writer.releaseFiles(this, this.projectId);
  }
}

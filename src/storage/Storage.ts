import type { Platform } from '../platform/Platform';
import { BackupRepository } from './backup/BackupRepository';
import { EntitlementStore } from './EntitlementStore';
import { ExportLogRepository } from './ExportLogRepository';
import { MeshRepository } from './MeshRepository';
import { migrateDatabase } from './migrations';
import { ModelFileRepository } from './ModelFileRepository';
import { ParametricModelRepository } from './ParametricModelRepository';
import { PreferenceStore } from './PreferenceStore';
import { PrintEstimateRepository } from './PrintEstimateRepository';
import { ProjectRepository } from './ProjectRepository';
import { ProjectWriter } from './ProjectWriter';
import { SourceImageRepository } from './SourceImageRepository';
import { VectorDocumentRepository } from './VectorDocumentRepository';

/** Repositories read records and describe changes; `writer` commits several changes atomically. */
export interface Storage {
  readonly writer: ProjectWriter;
  readonly projects: ProjectRepository;
  readonly sourceImages: SourceImageRepository;
  readonly vectorDocuments: VectorDocumentRepository;
  readonly meshes: MeshRepository;
  readonly parametricModels: ParametricModelRepository;
  readonly printEstimates: PrintEstimateRepository;
  readonly exportLog: ExportLogRepository;
  readonly backups: BackupRepository;
  readonly modelFiles: ModelFileRepository;
  readonly entitlement: EntitlementStore;
  readonly preferences: PreferenceStore;
}

export async function openStorage({
  openDatabase,
  files,
  createUuid,
}: Pick<Platform, 'openDatabase' | 'files' | 'createUuid'>): Promise<Storage> {
  const database = await openDatabase();
  await migrateDatabase(database);
  const writer = new ProjectWriter(database, files, createUuid);
  const sourceImages = new SourceImageRepository(database, writer);
  const vectorDocuments = new VectorDocumentRepository(database, writer);
  return {
    writer,
    projects: new ProjectRepository(database, writer),
    sourceImages,
    vectorDocuments,
    meshes: new MeshRepository(database, sourceImages, vectorDocuments),
    parametricModels: new ParametricModelRepository(database),
    printEstimates: new PrintEstimateRepository(database),
    exportLog: new ExportLogRepository(database, createUuid),
    backups: new BackupRepository(database, writer),
    modelFiles: new ModelFileRepository(database),
    entitlement: await EntitlementStore.loadEntitlement(database),
    preferences: await PreferenceStore.loadPreferences(database),
  };
}

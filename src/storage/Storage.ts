import type { Platform } from '../platform/Platform';
import { ExportLogRepository } from './ExportLogRepository';
import { migrateDatabase } from './migrations';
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
  readonly parametricModels: ParametricModelRepository;
  readonly printEstimates: PrintEstimateRepository;
  readonly exportLog: ExportLogRepository;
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
  return {
    writer,
    projects: new ProjectRepository(database, writer),
    sourceImages: new SourceImageRepository(database, writer),
    vectorDocuments: new VectorDocumentRepository(database, writer),
    parametricModels: new ParametricModelRepository(database),
    printEstimates: new PrintEstimateRepository(database),
    exportLog: new ExportLogRepository(database, createUuid),
    preferences: await PreferenceStore.loadPreferences(database),
  };
}

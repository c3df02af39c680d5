import type { Base64 } from '../../core/base64';
import type { Photo } from '../../core/calibration/calibration';
import { MAX_STORED_SIDE_PX } from '../../core/photoLimits';
import type { EngineClient } from '../../engine/client/EngineClient';
import { EngineError, type EngineErrorCode } from '../../engine/protocol/EngineError';
import type { ConversionReason } from '../../engine/protocol/photoApi';
import { StorageFullError } from '../../platform/files/StorageFullError';
import type { SourcePhoto } from '../../platform/photos/SourcePhoto';
import type { Platform } from '../../platform/Platform';
import type { ProjectType } from '../../storage/ProjectRepository';
import type { ViewLabel } from '../../storage/SourceImageRepository';
import type { Storage } from '../../storage/Storage';

export interface ImportServices {
  readonly platform: Pick<Platform, 'convertPhoto' | 'createUuid'>;
  readonly engine: EngineClient;
  readonly storage: Storage;
}

export interface ImportTarget {
  /** The project whose view receives the photo. Without it, a project is created. */
  readonly projectId?: string;
  readonly projectType: ProjectType;
  readonly viewLabel: ViewLabel;
  /** Returns a name for a new project. It is called with 1, 2 and so on until one is unused. */
  readonly formatProjectName: (ordinal: number) => string;
}

const CONVERSION_ERROR_CODES: Readonly<Record<ConversionReason, EngineErrorCode>> = {
  heic: 'imageHeic',
  cmyk: 'imageCmyk',
  oversized: 'imageNotReduced',
};

async function convertPhoto(
  { platform }: ImportServices,
  data: Base64,
  reason: ConversionReason,
): Promise<Base64> {
  try {
    return await platform.convertPhoto(data, MAX_STORED_SIDE_PX);
  } catch (error) {
    throw error instanceof StorageFullError
      ? error
      : new EngineError(
          CONVERSION_ERROR_CODES[reason],
          `The system could not convert the photo: ${error}`,
        );
  }
}

/** Validates `source` and removes its metadata, after a conversion when the engine asks for one. */
async function preparePhoto(
  services: ImportServices,
  source: SourcePhoto,
  path: string,
  signal: AbortSignal,
): Promise<{ photo: Photo; data: Base64 }> {
  const { engine } = services;
  let result = await engine.call('preparePhoto', { ...source, path }, { signal });
  if (result.status === 'needsConversion') {
    const data = await convertPhoto(services, source.data, result.reason);
    const { focalLength35Mm } = result;
    result = await engine.call('preparePhoto', { data, focalLength35Mm, path }, { signal });
  }
  if (result.status === 'needsConversion') {
    throw new EngineError(
      CONVERSION_ERROR_CODES[result.reason],
      `The converted photo is still ${result.reason}`,
    );
  }
  return { photo: { ...result.info, path }, data: result.data };
}

/** Stores `source` as an uncalibrated view and returns the project's id. A failure stores nothing. */
export async function importPhoto(
  services: ImportServices,
  source: SourcePhoto,
  target: ImportTarget,
  signal: AbortSignal,
): Promise<string> {
  const { platform, storage } = services;
  const id = target.projectId ?? platform.createUuid();
  const path = storage.sourceImages.createPhotoPath(id);
  const { photo, data } = await preparePhoto(services, source, path, signal);
  const change = storage.sourceImages.createPhotoChange(id, target.viewLabel, photo, data);

  if (target.projectId === undefined) {
    const name = await storage.projects.findUnusedName('', (_, ordinal) =>
      target.formatProjectName(ordinal),
    );
    await storage.projects.createProject({ id, name, type: target.projectType }, change);
  } else {
    // The project's outline was traced from the front photo, so it does not outlive that photo.
    const deletions =
      target.viewLabel === 'front' ? [storage.vectorDocuments.createDeletionChange(id)] : [];
    await storage.writer.commitEdit(id, change, ...deletions);
  }
  return id;
}

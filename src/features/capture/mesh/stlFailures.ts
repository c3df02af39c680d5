import { msg } from '@lingui/core/macro';

import { MAX_MESH_BYTE_COUNT, MAX_MESH_TRIANGLE_COUNT } from '../../../core/mesh/meshLimits';
import { EngineError, type EngineErrorCode } from '../../../engine/protocol/EngineError';
import { StorageFullError } from '../../../platform/files/StorageFullError';
import { STORAGE_FULL, type ImportFailure } from '../importFailures';

const MILLION = 1_000_000;
const maxMegabytes = MAX_MESH_BYTE_COUNT / MILLION;
const maxMillions = MAX_MESH_TRIANGLE_COUNT / MILLION;

const UNREADABLE_FILE: ImportFailure = {
  title: msg`This file can’t be opened`,
  message: msg`If it’s stored in the cloud, download it first. Then try again.`,
};

const MESH_FAILURES: Readonly<Partial<Record<EngineErrorCode, ImportFailure>>> = {
  meshEmpty: {
    title: msg`This file is empty`,
    message: msg`It holds no triangles. Export the model again, or choose another file.`,
  },
  meshUnsupported: {
    title: msg`This isn’t an STL file`,
    message: msg`Export the model as binary or ASCII STL, then choose that file.`,
  },
  meshTruncated: {
    title: msg`This file is incomplete`,
    message: msg`Its end is missing. Download or export it again.`,
  },
  meshCorrupt: {
    title: msg`This file is damaged`,
    message: msg`Export the model again, or choose another file.`,
  },
  meshTooLarge: {
    title: msg`This file is too large`,
    message: msg`The limit is ${maxMegabytes}\u00a0MB and ${maxMillions} million triangles. Export it with less detail.`,
  },
};

export function describeStlFailure(error: unknown): ImportFailure {
  if (error instanceof StorageFullError) {
    return STORAGE_FULL;
  }
  return (error instanceof EngineError && MESH_FAILURES[error.code]) || UNREADABLE_FILE;
}

import type { CallOptions } from '../../engine/client/EngineClient';
import { useEngine } from '../../engine/client/EngineContext';
import type { EngineRequest } from '../../engine/protocol/engineApi';
import { usePlatform } from '../../platform/PlatformContext';
import type { OutgoingFile } from '../../platform/sharing/FileSharing';
import { useStorage } from '../../storage/StorageContext';
import { stageExport } from './stagedExport';

type Exporter = <Method extends 'exportVector' | 'exportSolid'>(
  method: Method,
  request: EngineRequest<Method>,
  options: CallOptions,
) => Promise<OutgoingFile>;

/** Returns the function that runs an export in the engine and stages the file. */
export function useExporter(): Exporter {
  const engine = useEngine();
  const { files } = usePlatform();
  const { writer } = useStorage();
  return async (method, request, options) =>
    stageExport({ engine, files, writer }, await engine.call(method, request, options), options);
}

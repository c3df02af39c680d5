import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';

import { createRequiredContext } from '../../platform/createRequiredContext';
import { usePlatform } from '../../platform/PlatformContext';
import { useStorage } from '../../storage/StorageContext';
import { ModelFileManager, type ModelFileStatus } from './ModelFileManager';
import { MODEL_MANIFEST, type ModelId } from './modelManifest';

const [ManagersContext, useManagers] = createRequiredContext<readonly ModelFileManager[]>(
  'ModelFileManagersContext',
);

export interface ModelFile {
  readonly manager: ModelFileManager;
  readonly status: ModelFileStatus;
}

/** Owns the downloads, so that they continue on every screen. */
export function ModelFilesProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { downloader, files, network } = usePlatform();
  const { modelFiles: repository } = useStorage();
  const [managers] = useState(() =>
    MODEL_MANIFEST.map((model) => new ModelFileManager(model, { downloader, files, repository })),
  );

  useEffect(() => {
    managers.forEach((manager) => void manager.loadState());
    const unsubscribe = network.subscribeToConnectivity((isOnline) => {
      if (isOnline) {
        managers.forEach((manager) => void manager.resumeAfterReconnection());
      }
    });
    return () => {
      unsubscribe();
      managers.forEach((manager) => manager.abortDownload());
    };
  }, [managers, network]);

  return <ManagersContext value={managers}>{children}</ManagersContext>;
}

export function useModelFile(id: ModelId): ModelFile {
  const [manager] = useManagers().filter(({ model }) => model.id === id);
  return { manager, status: useSyncExternalStore(manager.addListener, manager.getStatus) };
}

/** Returns the size of all model files on the phone, finished or not. */
export function useStoredByteCount(): number {
  const managers = useManagers();
  return useSyncExternalStore(
    (listener) => {
      const unsubscribers = managers.map((manager) => manager.addListener(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    () => managers.reduce((sum, manager) => sum + manager.getStatus().receivedByteCount, 0),
  );
}

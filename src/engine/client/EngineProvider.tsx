import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { usePlatform } from '../../platform/PlatformContext';
import { EngineError } from '../protocol/EngineError';
import { EngineClient, INITIAL_HOST_STATE } from './EngineClient';
import { EngineContext } from './EngineContext';

interface EngineProviderProps {
  readonly children: ReactNode;
  /** Shown above `children` when the WebView cannot run WebAssembly, as in iOS Lockdown Mode. */
  readonly unsupportedNotice: ReactNode;
}

/** Mounts the engine's host beside `children`, which render without waiting for it. */
export function EngineProvider({ children, unsupportedNotice }: EngineProviderProps): ReactElement {
  const { EngineHost, files, readEngineAsset } = usePlatform();
  const [hostState, setHostState] = useState(INITIAL_HOST_STATE);
  const [client] = useState(
    () =>
      new EngineClient(
        {
          readFile: (path) => files.readFile(path),
          readFileRange: (path, offset, byteCount) => files.readFileRange(path, offset, byteCount),
          readAsset: readEngineAsset,
        },
        setHostState,
      ),
  );
  const [hostCallbacks] = useState(() => ({
    onConnect: (sendMessage: (message: string) => void) => client.openConnection(sendMessage),
    onMessage: (message: string) => client.receiveMessage(message),
    onTerminate: () => client.stopHost(new EngineError('terminated', 'The engine process ended')),
  }));

  useEffect(() => {
    client.setIsMounted(true);
    return () => client.setIsMounted(false);
  }, [client]);

  return (
    <EngineContext value={client}>
      {hostState.status === 'running' && <EngineHost key={hostState.hostId} {...hostCallbacks} />}
      {children}
      {hostState.status === 'unsupported' && unsupportedNotice}
    </EngineContext>
  );
}

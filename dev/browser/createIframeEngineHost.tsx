import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import enginePage from '../../assets/engine/engine.html';
import type { EngineHost, EngineHostProps } from '../../src/platform/engine-host/EngineHost';
import type { Scenario } from '../scenario';
import { UnsupportedEngineHost } from '../UnsupportedEngineHost';
import { exposeEngineFaults } from './exposeFaultControls';

/** Long enough to look at a loading state, and shorter than the client's timeouts. */
const SLOW_MESSAGE_DELAY_MS = 3000;

function UnavailableEngineHost({ onTerminate }: EngineHostProps): null {
  const reportTermination = useEffectEvent(onTerminate);
  useEffect(() => reportTermination(), []);
  return null;
}

/** Runs the engine page that the phone's WebView runs, in an iframe. */
export function createIframeEngineHost(mode: Scenario['engine']): EngineHost {
  if (mode === 'unavailable') {
    return UnavailableEngineHost;
  }
  if (mode === 'no-webassembly') {
    return UnsupportedEngineHost;
  }

  const addFaults = exposeEngineFaults();

  return function IframeEngineHost({ onConnect, onMessage }: EngineHostProps): ReactElement {
    const iframeRef = useRef<HTMLIFrameElement>(null);

    const receiveMessage = useEffectEvent((event: MessageEvent<string>) => {
      if (event.source === iframeRef.current?.contentWindow) {
        onMessage(event.data);
      }
    });

    useEffect(() => {
      window.addEventListener('message', receiveMessage);
      return () => window.removeEventListener('message', receiveMessage);
    }, []);

    function sendMessage(message: string): void {
      iframeRef.current?.contentWindow?.postMessage(message, window.location.origin);
    }

    function sendMessageLater(message: string): void {
      setTimeout(() => sendMessage(message), SLOW_MESSAGE_DELAY_MS);
    }

    return (
      <iframe
        ref={iframeRef}
        src={Asset.fromModule(enginePage).uri}
        onLoad={() => onConnect(addFaults(mode === 'slow' ? sendMessageLater : sendMessage))}
        title="Engine"
        aria-hidden
        tabIndex={-1}
        style={{ position: 'absolute', width: 1, height: 1, border: 0, opacity: 0 }}
      />
    );
  };
}

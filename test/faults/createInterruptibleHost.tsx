import { act, waitFor } from '@testing-library/react-native';
import { useCallback } from 'react';

import type { EngineMethod } from '../../src/engine/protocol/engineApi';
import type { EngineHostProps } from '../../src/platform/engine-host/EngineHost';
import { WorkerEngineHost } from '../support/WorkerEngineHost';

interface HeldCall {
  readonly sendCall: () => void;
  readonly terminateHost: () => void;
}

/** Returns a host of the real engine that can hold one call, so that a test interrupts it midway. */
export function createInterruptibleHost() {
  let heldMethod: EngineMethod | null = null;
  let heldCall: HeldCall | null = null;

  function EngineHost({ onConnect, ...props }: EngineHostProps) {
    const { onTerminate } = props;
    const connectWithHold = useCallback<EngineHostProps['onConnect']>(
      (sendMessage) =>
        onConnect((message) => {
          if (heldMethod !== null && message.includes(`"${heldMethod}"`)) {
            heldMethod = null;
            heldCall = { sendCall: () => sendMessage(message), terminateHost: onTerminate };
          } else {
            sendMessage(message);
          }
        }),
      [onConnect, onTerminate],
    );
    return <WorkerEngineHost {...props} onConnect={connectWithHold} />;
  }

  const waitForHeldCall = () => waitFor(() => expect(heldCall).not.toBeNull());

  return {
    EngineHost,
    waitForHeldCall,
    holdNextCall(method: EngineMethod): void {
      heldMethod = method;
    },
    releaseCall: () => act(async () => heldCall?.sendCall()),
    killProcess: () => act(async () => heldCall?.terminateHost()),
  };
}

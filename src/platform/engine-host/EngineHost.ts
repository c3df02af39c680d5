import type { ComponentType } from 'react';

export interface EngineHostProps {
  /** Called when the engine page can receive messages, with the function that sends one. */
  readonly onConnect: (sendMessage: (message: string) => void) => void;
  readonly onMessage: (message: string) => void;
  /** Called when the page failed to load or its process ended. The parent then mounts a new host. */
  readonly onTerminate: () => void;
}

/** An invisible component that runs the engine page and carries its string messages. */
export type EngineHost = ComponentType<EngineHostProps>;

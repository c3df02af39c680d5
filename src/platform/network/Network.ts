export interface Network {
  /** Calls `listener` with the current state and after each change. Returns the unsubscriber. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}

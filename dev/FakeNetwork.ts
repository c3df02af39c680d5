import type { Network } from '../src/platform/network/Network';

export class FakeNetwork implements Network {
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private isOnline: boolean) {}

  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

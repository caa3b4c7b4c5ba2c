import type { Connectivity } from "@/platform/connectivity";

export class SimulatedNetwork implements Connectivity {
  isAirplaneMode = false;
  /** The wrapped `fetch`, which fails in airplane mode. */
  readonly fetch: typeof fetch;
  private readonly listeners = new Set<() => void>();

  constructor(fetchResource: typeof fetch) {
    this.fetch = async (input, init) => {
      if (this.isAirplaneMode) throw new TypeError("Network request failed: airplane mode is on.");
      return fetchResource(input, init);
    };
  }

  setAirplaneMode(isOn: boolean): void {
    this.isAirplaneMode = isOn;
    this.listeners.forEach((listener) => listener());
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

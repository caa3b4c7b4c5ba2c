export interface Connectivity {
  /** Calls `listener` when the phone's network changes. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export type Connectivity = {
  /** Reports whether the server can be reached: soon after subscribing, and on every change. */
  subscribe(listener: (online: boolean) => void): () => void;
};

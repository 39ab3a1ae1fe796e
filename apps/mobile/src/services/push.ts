export type PushMessage = { title: string; body: string };

export type PushService = {
  /** Resolves with this device's push token, or `null` when it may not be notified. */
  register(): Promise<string | null>;
  /** Messages are shown only while something listens. Returns the way to stop. */
  onMessage(listener: (message: PushMessage) => void): () => void;
};

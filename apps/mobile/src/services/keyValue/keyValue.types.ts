/** Each call is atomic for one key. Nothing is promised across keys. */
export type KeyValueAccess = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
};

export type KeyValueStore = {
  /**
   * Runs `work` while nothing else, in this tab or another, uses the storage.
   * `work` must await nothing but the storage that it is handed.
   */
  exclusively<T>(work: (storage: KeyValueAccess) => Promise<T>): Promise<T>;
  /** Tells the app's other tabs which topics have changed. */
  announce(topics: string[]): void;
  onAnnouncement(listener: (topics: string[]) => void): () => void;
};

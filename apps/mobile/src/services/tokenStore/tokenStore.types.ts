export type TokenStore = {
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
};

export const TOKEN_KEY = 'rackside.token';

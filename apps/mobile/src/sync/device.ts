import type { User } from '@rackside/domain/account';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { confirmChanges } from '@/data/confirmed/pulls';
import { CONFIRMED, migrate } from '@/data/format';
import { createLocalStore, type LocalStore, type Writer } from '@/data/localStore';
import { editOutbox } from '@/data/outbox/outbox';
import { createRepositories, type Repositories } from '@/data/repositories/repositories';
import { findRow } from '@/data/repositories/rows';
import { topicOf } from '@/data/topics';
import type { ApiClient } from '@/services/api';
import type { Connectivity } from '@/services/connectivity';
import type { KeyValueStore } from '@/services/keyValue';
import type { TokenStore } from '@/services/tokenStore';
import { createTurns } from '@/services/turns';

import type { Clock } from './clock';
import { startSync, type SyncEngine } from './syncEngine';

/** Everything that works on behalf of the signed-in user. */
export type Account = {
  userId: string;
  api: ApiClient;
  store: LocalStore;
  repositories: Repositories;
  sync: SyncEngine;
};

/** `account` and `user` outlast signing out, for the screens that are still on their way out. */
export type DeviceState = {
  status: 'loading' | 'signedOut' | 'signedIn';
  account: Account | null;
  user: User | null;
};

export type Device = {
  state: StoreApi<DeviceState>;
  /** Opens the account that was signed in, without the network. Returns the way to shut down. */
  start(): () => void;
  adopt(signIn: { token: string; user: User }): Promise<void>;
  /** Keeps the user's unsent work for their next sign-in, and clears the rest. */
  signOut(): Promise<void>;
  /** Signs out and keeps nothing of the user's, for an account that no longer exists. */
  erase(): Promise<void>;
};

export type DeviceOptions = {
  api: ApiClient;
  tokenStore: TokenStore;
  keyValue: KeyValueStore;
  connectivity: Connectivity;
  clock: Clock;
  newId(): string;
  onFailure(error: unknown): void;
};

/** The key that holds the signed-in user's id, and the topic on which tabs hear of a change. */
const SIGNED_IN = 'signedIn';

const readUser = ({ read, userId }: LocalStore): Promise<User | null> =>
  read((reader) => findRow(reader, { table: 'users', athleteId: userId }, userId));

async function clearAllButUnsent(writer: Writer): Promise<void> {
  await writer.removeUnder(CONFIRMED);
  await editOutbox(writer, (items) => items.filter((item) => item.state !== 'sent'));
}

export function createDevice(options: DeviceOptions): Device {
  const { tokenStore, keyValue, clock, onFailure } = options;
  const state = createStore<DeviceState>(() => ({ status: 'loading', account: null, user: null }));
  const inTurn = createTurns();

  function closeAccount(): void {
    const { account } = state.getState();
    account?.sync.stop();
    account?.store.close();
  }

  async function openAccount(store: LocalStore, token: string): Promise<void> {
    const user = await readUser(store);
    const onUnauthorized = (): void => {
      account.sync.stop();
      leave(account, clearAllButUnsent).catch(onFailure);
    };
    const api = options.api.signedIn({ token, onUnauthorized });
    const account: Account = {
      userId: store.userId,
      api,
      store,
      repositories: createRepositories(store, { ...options, now: clock.now }),
      sync: startSync({ ...options, store, api }),
    };
    store.subscribe(async (topics) => {
      if (!topics.has(topicOf(store.userId, 'users'))) return;
      const changed = await readUser(store);
      if (changed && state.getState().account === account) state.setState({ user: changed });
    });
    state.setState({ status: 'signedIn', account, user });
  }

  async function restore(): Promise<void> {
    closeAccount();
    try {
      const userId = await keyValue.exclusively((storage) => storage.get(SIGNED_IN));
      const token = await tokenStore.read();
      if (!userId || !token) return state.setState({ status: 'signedOut' });
      const store = createLocalStore(keyValue, userId);
      await migrate(store);
      await openAccount(store, token);
    } catch (error) {
      state.setState({ status: 'signedOut' });
      onFailure(error);
    }
  }

  /** Signs `account` out, if it is still the one signed in, and then runs `clear` on its store. */
  function leave(account: Account | null, clear: (writer: Writer) => Promise<void>) {
    return inTurn(async () => {
      if (!account || account !== state.getState().account) return;
      await keyValue.exclusively((storage) => storage.remove(SIGNED_IN));
      closeAccount();
      state.setState({ status: 'signedOut' });
      keyValue.announce([SIGNED_IN]);
      await tokenStore.clear();
      const store = createLocalStore(keyValue, account.userId);
      await store.write(clear).finally(store.close);
    });
  }

  return {
    state,

    start() {
      void inTurn(restore);
      const stopHearingTabs = keyValue.onAnnouncement((topics) => {
        if (topics.includes(SIGNED_IN)) void inTurn(restore);
      });
      return () => {
        stopHearingTabs();
        void inTurn(async () => closeAccount());
      };
    },

    adopt: ({ token, user }) =>
      inTurn(async () => {
        const store = createLocalStore(keyValue, user.id);
        await migrate(store);
        await store.write((writer) => confirmChanges(writer, user.id, { users: [user] }));
        // In this order, no crash leaves one user's id beside another's token.
        await keyValue.exclusively((storage) => storage.remove(SIGNED_IN));
        await tokenStore.save(token);
        await keyValue.exclusively((storage) => storage.set(SIGNED_IN, user.id));
        keyValue.announce([SIGNED_IN]);
        closeAccount();
        await openAccount(store, token);
      }),

    async signOut() {
      const { account } = state.getState();
      try {
        await leave(account, clearAllButUnsent);
      } finally {
        // Signing out works offline. The token is gone from the device, and expires by itself.
        void Promise.allSettled([account?.api.request({ method: 'POST', path: '/auth/signout' })]);
      }
    },

    erase: () => leave(state.getState().account, (writer) => writer.removeUnder('')),
  };
}

import { randomUUID } from 'node:crypto';

import type { AuthResponse, SignInRequest } from '@rackside/domain/auth';

import type { Reader } from '@/data/localStore';
import { readOutbox } from '@/data/outbox/outbox';
import { queueOf, type Queue } from '@/data/outbox/queue';
import type { Repositories } from '@/data/repositories/repositories';
import { unreachable } from '@/services/api';
import { soleKeyValue } from '@/services/keyValue/soleKeyValue';
import type { Clock } from '@/sync/clock';
import { createDevice, type Account, type Device, type DeviceState } from '@/sync/device';

import { settle } from './fakeClock';
import { FakeDisk, forever, type Process } from './fakeDisk';
import { clientOver, type Transport } from './transport';

type Surroundings = { transport: Transport; clock: Clock; disk?: FakeDisk; newId?: () => string };

/** The app's real store and sync code, on hardware that a test controls. */
export class TestPhone {
  readonly disk: FakeDisk;
  /** Everything that the app would have shown as a toast. */
  readonly failures: unknown[] = [];
  /** How far ahead of the true time its clock is. */
  skewMs = 0;
  isOnline = true;
  device!: Device;
  private process: Process = { isAlive: false };
  private onConnectivity?: (online: boolean) => void;

  constructor(private readonly surroundings: Surroundings) {
    this.disk = surroundings.disk ?? new FakeDisk();
  }

  get status(): DeviceState['status'] | 'dead' {
    return this.process.isAlive ? this.device.state.getState().status : 'dead';
  }

  get account(): Account {
    return this.device.state.getState().account!;
  }

  get id(): string {
    return this.account.userId;
  }

  get repositories(): Repositories {
    return this.account.repositories;
  }

  read<T>(work: (reader: Reader) => Promise<T>): Promise<T> {
    return this.account.store.read(work);
  }

  async queue(): Promise<Queue> {
    return queueOf(await this.read(readOutbox));
  }

  kill(): void {
    this.process.isAlive = false;
    this.onConnectivity = undefined;
  }

  /** Starts the app, killing it first if it is running. */
  launch(): Promise<void> {
    this.kill();
    const { clock, newId = randomUUID } = this.surroundings;
    const process = (this.process = { isAlive: true });
    const storage = this.disk.accessFor(process);

    this.device = createDevice({
      newId,
      api: clientOver(this.transportFor(process)),
      keyValue: soleKeyValue(storage),
      tokenStore: {
        read: () => storage.get('token'),
        save: (token) => storage.set('token', token),
        clear: () => storage.remove('token'),
      },
      connectivity: {
        subscribe: (listener) => {
          this.onConnectivity = listener;
          listener(this.isOnline);
          return () => void (this.onConnectivity === listener && delete this.onConnectivity);
        },
      },
      clock: {
        now: () => clock.now() + this.skewMs,
        after: (ms, action) => clock.after(ms, () => process.isAlive && action()),
      },
      onFailure: (error) => this.failures.push(error),
    });
    this.device.start();
    return settle();
  }

  async signIn(body: SignInRequest): Promise<void> {
    const api = clientOver(this.transportFor(this.process));
    await this.device.adopt(
      await api.request<AuthResponse>({ method: 'POST', path: '/auth/signin', body }),
    );
    await settle();
  }

  setOnline(isOnline: boolean): Promise<void> {
    this.isOnline = isOnline;
    this.onConnectivity?.(isOnline);
    return settle();
  }

  private transportFor(process: Process): Transport {
    const { transport } = this.surroundings;
    const requireSignal = async (): Promise<void> => {
      if (!process.isAlive) await forever();
      if (!this.isOnline) throw unreachable();
    };
    return {
      async send(call, token) {
        await requireSignal();
        return transport.send(call, token).finally(requireSignal);
      },
      listen: ({ onEvent, onClose }, token) =>
        transport.listen(
          {
            onEvent: (event) => process.isAlive && onEvent(event),
            onClose: () => process.isAlive && onClose(),
          },
          token,
        ),
    };
  }
}

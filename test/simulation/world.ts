import { hash } from 'node:crypto';

import type { SetLog } from '@rackside/domain/session';

import type { ApiCall, ApiError } from '@/services/api';

import type { Context } from '../../apps/api/src/context';
import { findLogin } from '../../apps/api/src/modules/auth/auth.repository';
import { issueToken } from '../../apps/api/src/modules/auth/auth.service';
import { link, type TestServer, type TestUser } from '../../apps/api/test/support';
import { overHttp, TestPhone, type FakeClock, type Transport } from '../../apps/mobile/test';
import type { Dice } from './dice';
import { Network } from './network';

export type Actor = {
  name: string;
  user: TestUser;
  phone: TestPhone;
  /** A routine that only this device writes, counting up in its name, to show edits out of order. */
  tallyId: string;
};

type Setting = {
  server: TestServer;
  clock: FakeClock;
  dice: Dice;
  athlete: TestUser;
  coach: TestUser;
};

/** One run: two devices of an athlete, one of their coach, and what each was promised. */
export class World {
  readonly network = new Network((call, token) => this.reachServer(call, token));
  readonly actors: [Actor, Actor, Actor];
  /** The sets, and the ids of other rows, that a device reported as saved. */
  readonly saved = { sets: [] as SetLog[], rowIds: new Set<string>() };
  /** The ids that edits choose from, in the order that they were made up. */
  readonly ids = {
    routines: [] as string[],
    scheduledWorkouts: [] as string[],
    sessions: [] as string[],
  };
  /** The last count that was saved under each `tallyId`. */
  readonly tallies = new Map<string, number>();
  readonly violations: string[] = [];
  linkId: string | null = null;
  private readonly coachTokens = new Set<string | undefined>();
  private readonly http: Transport;

  constructor(readonly setting: Setting) {
    const { server, clock, dice, athlete, coach } = setting;
    const actor = (name: string, user: TestUser): Actor => ({
      name,
      user,
      tallyId: dice.id(),
      phone: new TestPhone({ transport: this.network, clock, newId: dice.id }),
    });
    this.actors = [actor('phone', athlete), actor('tablet', athlete), actor('coach', coach)];
    this.http = overHttp(server.url);
  }

  async toggleLink(): Promise<void> {
    const { athlete, coach, dice } = this.setting;
    if (this.linkId) await dice.pick([athlete, coach]).call('DELETE', `/links/${this.linkId}`);
    this.linkId = this.linkId ? null : await link(athlete, coach);
  }

  /** Skips the password, whose hashing would take most of a run's time. */
  async signIn({ user, phone }: Actor): Promise<void> {
    const { server, coach } = this.setting;
    const context = { database: server.database, clock: server.clock } as Context;
    const signIn = await issueToken(context, (await findLogin(server.database, user.email))!);
    if (user === coach) this.coachTokens.add(signIn.token);
    void Promise.allSettled([phone.device.adopt(signIn)]);
  }

  async expireToken({ phone }: Actor): Promise<void> {
    await this.setting.server.database.query(
      `update auth_tokens set expires_at = '2020-01-01' where hash = $1`,
      [hash('sha256', phone.disk.values.get('token')!, 'base64url')],
    );
  }

  /** Every request passes here, so this is where anything that crosses an ended link is seen. */
  private async reachServer(call: ApiCall, token?: string): Promise<unknown> {
    const { athlete } = this.setting;
    const isFormerCoach = this.coachTokens.has(token) && !this.linkId;
    const before = isFormerCoach && call.method === 'POST' && (await athlete.pull()).cursor;
    const answer = await this.http.send(call, token).catch((error: ApiError) => {
      if (error.status !== 401 && error.status !== 403) this.violations.push(error.message);
      throw error;
    });
    if (isFormerCoach && call.query?.athleteId) this.violations.push('A former coach read');
    if (before && (await athlete.pull({ since: before })).cursor !== before) {
      this.violations.push('A former coach wrote');
    }
    return answer;
  }
}

import { randomUUID } from 'node:crypto';

import type { Role } from '@rackside/domain/account';
import type { SignInRequest } from '@rackside/domain/auth';
import type { LinkResponse } from '@rackside/domain/coaching';

import { FakeClock, settle } from './device/fakeClock';
import { TestPhone } from './device/testPhone';
import { StandInServer } from './standIn/standInServer';

const PASSWORD = 'chalk and iron';

/** A stand-in server and the phones around it, all on one fake clock. */
export class Gym {
  readonly clock = new FakeClock();
  readonly server = new StandInServer(this.clock);

  async newLogin(role: Role = 'athlete'): Promise<SignInRequest> {
    const login = { email: `${randomUUID()}@example.com`, password: PASSWORD };
    const body = { ...login, role, displayName: role };
    await this.server.send({ method: 'POST', path: '/auth/signup', body });
    return login;
  }

  loginOf(phone: TestPhone): SignInRequest {
    return { email: phone.device.state.getState().user!.email!, password: PASSWORD };
  }

  async phoneFor(login: SignInRequest): Promise<TestPhone> {
    const phone = new TestPhone({ transport: this.server, clock: this.clock });
    await phone.launch();
    await phone.signIn(login);
    return phone;
  }

  /** A phone that is signed in to a new account. */
  async newPhone(role?: Role): Promise<TestPhone> {
    return this.phoneFor(await this.newLogin(role));
  }

  secondPhoneOf(phone: TestPhone): Promise<TestPhone> {
    return this.phoneFor(this.loginOf(phone));
  }

  /** Returns the way to end the link. */
  async link(athlete: TestPhone, coach: TestPhone): Promise<() => Promise<void>> {
    const { api } = athlete.account;
    const body = { shareId: coach.device.state.getState().user!.shareId };
    const { link } = await api.request<LinkResponse>({ method: 'POST', path: '/links', body });
    await settle();
    return () => api.request({ method: 'DELETE', path: `/links/${link.id}` }).then(settle);
  }

  /** The seconds from each call of a route to the next, since `calls` was last emptied. */
  secondsBetween(route: string): number[] {
    const times = this.server.calls.filter((call) => call.route === route).map(({ at }) => at);
    return times.slice(1).map((time, index) => (time - times[index]!) / 1000);
  }
}

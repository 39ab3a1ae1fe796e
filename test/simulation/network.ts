import { unreachable, type ApiCall, type SocketHandlers } from '@/services/api';

import { settle, type Transport } from '../../apps/mobile/test';
import type { Dice } from './dice';

/** A request on its way to the server or, once it has an `answer`, on its way back. */
type Packet = {
  call: ApiCall;
  token?: string;
  answer?: Promise<unknown>;
  reply(answer: Promise<unknown>): void;
};

const FATES = { arrives: 14, isLost: 2, arrivesTooLate: 1, isRepeated: 1, isDoubled: 1 };

/** Holds every request and answer until the simulation decides what becomes of it. */
export class Network implements Transport {
  private packets: Packet[] = [];

  constructor(private readonly reachServer: Transport['send']) {}

  send(call: ApiCall, token?: string): Promise<unknown> {
    return new Promise((reply) => this.packets.push({ call, token, reply }));
  }

  /** A socket's timing cannot be replayed, so devices are left to their poll. */
  listen({ onClose }: SocketHandlers): () => void {
    let isOpen = true;
    queueMicrotask(() => isOpen && onClose());
    return () => void (isOpen = false);
  }

  /** Moves any one packet along, or mistreats it. Says what happened. */
  async disturb(dice: Dice): Promise<string> {
    const packet = dice.pick(this.packets);
    if (!packet) return 'nothing is in flight';
    const fate = dice.weighted(FATES);
    const story = `${packet.answer ? 'the answer to ' : ''}${packet.call.method} ${fate}`;
    const unheard: Packet = { ...packet, reply: (answer) => Promise.allSettled([answer]) };

    if (fate === 'arrivesTooLate' || fate === 'isRepeated') this.packets.push(unheard);
    if (fate === 'arrivesTooLate' || fate === 'isLost') {
      this.packets = this.packets.filter((other) => other !== packet);
      packet.reply(Promise.reject(unreachable()));
    } else {
      const twin = fate === 'isDoubled' && !packet.answer && this.move(unheard);
      await Promise.all([this.move(packet), twin]);
    }
    return story;
  }

  /** Delivers everything, and all that follows from it, in order. */
  async drain(): Promise<void> {
    for (await settle(); this.packets[0]; await settle()) await this.move(this.packets[0]);
  }

  private async move(packet: Packet): Promise<void> {
    if (packet.answer) {
      this.packets = this.packets.filter((other) => other !== packet);
      return packet.reply(packet.answer);
    }
    packet.answer = this.reachServer(packet.call, packet.token);
    await Promise.allSettled([packet.answer]);
  }
}

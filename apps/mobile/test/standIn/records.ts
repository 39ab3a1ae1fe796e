import { randomUUID } from 'node:crypto';

import type { User } from '@rackside/domain/account';
import type { CoachLink } from '@rackside/domain/coaching';
import {
  isIn,
  Ledger,
  TABLES,
  viewOf,
  type Actor,
  type PullResponse,
  type Rows,
  type StoredRow,
  type TableName,
} from '@rackside/domain/sync';

import type { Clock } from '@/sync/clock';

type Numbered = StoredRow & { seq: number };

/** A link is in its coach's changes as well as its athlete's. */
export function streamsOf(stored: StoredRow): string[] {
  return isIn('coachLinks', stored) ? [stored.ownerId, stored.row.coachId] : [stored.ownerId];
}

/** The stand-in's database: every row, numbered in the order of its last change. */
export class Records {
  pageSize = 1000;
  private readonly rows = new Map<string, Numbered>();
  private seq = 0;

  constructor(
    private readonly clock: Clock,
    private readonly onChanges: (changes: StoredRow[]) => void,
  ) {}

  now(): string {
    return new Date(this.clock.now()).toISOString();
  }

  all<T extends TableName>(table: T): Rows[T][] {
    const rows: StoredRow[] = [...this.rows.values()];
    return rows.filter((stored) => isIn(table, stored)).map(({ row }) => row);
  }

  activeLinks(): CoachLink[] {
    return this.all('coachLinks').filter(({ status }) => status === 'active');
  }

  actorOf({ id, role }: User): Actor {
    const links = this.activeLinks();
    return {
      id,
      role,
      clientIds: links.filter(({ coachId }) => coachId === id).map((link) => link.athleteId),
      coachIds: links.filter(({ athleteId }) => athleteId === id).map((link) => link.coachId),
    };
  }

  transact<T>(work: (ledger: Ledger) => T): T {
    const ledger = new Ledger([...this.rows.values()], { now: this.now(), newId: randomUUID });
    const result = work(ledger);
    for (const stored of ledger.changes()) {
      this.rows.set(`${stored.table}/${stored.row.id}`, { ...stored, seq: ++this.seq });
    }
    this.onChanges(ledger.changes());
    return result;
  }

  page(viewerId: string, athleteId: string, since: number): PullResponse {
    const unread = [...this.rows.values()]
      .filter((stored) => stored.seq > since && streamsOf(stored).includes(athleteId))
      .sort((a, b) => a.seq - b.seq);
    const page = unread.slice(0, this.pageSize);
    // A set never arrives ahead of its session.
    const sessions = page.flatMap((stored: StoredRow) =>
      isIn('setLogs', stored) ? this.rows.get(`sessions/${stored.row.sessionId}`)! : [],
    );
    const sent = [...new Set([...page, ...sessions.filter(({ seq }) => seq > since)])];
    const visibleIn = (table: string) =>
      sent.flatMap((stored) => (stored.table === table && viewOf(viewerId, stored)) || []);
    return {
      changes: Object.fromEntries(Object.keys(TABLES).map((table) => [table, visibleIn(table)])),
      cursor: String(page.at(-1)?.seq ?? since),
      hasMore: unread.length > page.length,
      serverTime: this.now(),
    };
  }
}

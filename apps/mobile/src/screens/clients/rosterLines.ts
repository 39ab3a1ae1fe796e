import type { CoachLink } from '@rackside/domain/coaching';
import { plainWords } from '@rackside/domain/library';
import type { ClientSummary } from '@rackside/domain/review';

/** The link is on the device. The summary is there once the server has answered. */
export type Client = { link: CoachLink; summary?: ClientSummary };

type Group = 'needsAttention' | 'onTrack' | 'all';

export type RosterLine =
  | { type: 'heading'; key: string; group: Group; count: number }
  | { type: 'client'; key: string; client: Client; isFirst: boolean; isLast: boolean };

const GROUPS: Group[] = ['needsAttention', 'onTrack', 'all'];

function groupOf({ summary }: Client): Group {
  if (!summary) return 'all';
  return summary.attention.length > 0 ? 'needsAttention' : 'onTrack';
}

export function clientsNamed(search: string, links: CoachLink[]): CoachLink[] {
  const words = plainWords(search);
  return links.filter(({ athleteName }) =>
    words.every((word) => plainWords(athleteName).join('').includes(word)),
  );
}

/** The clients under their headings, as one flat list. */
export function rosterLines(links: CoachLink[], summaries: ClientSummary[] = []): RosterLine[] {
  const byId = new Map(summaries.map((summary) => [summary.id, summary]));
  const clients = links.map((link) => ({ link, summary: byId.get(link.athleteId) }));

  return GROUPS.flatMap((group): RosterLine[] => {
    const members = clients.filter((client) => groupOf(client) === group);
    if (members.length === 0) return [];
    return [
      { type: 'heading', key: group, group, count: members.length },
      ...members.map((client, index): RosterLine => ({
        type: 'client',
        key: client.link.id,
        client,
        isFirst: index === 0,
        isLast: index === members.length - 1,
      })),
    ];
  });
}

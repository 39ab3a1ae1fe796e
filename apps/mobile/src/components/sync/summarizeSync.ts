import type { IconName, Tint } from '@/components/ui';
import type { SyncStatus } from '@/hooks/useSyncStatus';
import { i18n } from '@/i18n';

export type SyncSummary = { icon: IconName; tone: Tint; headline: string; advice: string };

const LOOKS = {
  stuck: { icon: 'warning-outline', tone: 'warning' },
  waiting: { icon: 'cloud-upload-outline', tone: 'neutral' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  fetching: { icon: 'cloud-download-outline', tone: 'neutral' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
} as const;

function summary(state: keyof typeof LOOKS, count = 0): SyncSummary {
  return {
    ...LOOKS[state],
    headline: i18n.t(`sync.headline.${state}`, { count }),
    advice: i18n.t(`sync.advice.${state}`),
  };
}

export function summarizeSync({
  unsentCount,
  pending,
  online,
  firstPullDone,
}: SyncStatus): SyncSummary {
  if (unsentCount > pending.length) return summary('stuck', unsentCount - pending.length);
  if (pending.length > 0) return summary('waiting', pending.length);
  if (!online) return summary('offline');
  return summary(firstPullDone ? 'synced' : 'fetching');
}

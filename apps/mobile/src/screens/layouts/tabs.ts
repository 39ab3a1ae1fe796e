import type { Role } from '@rackside/domain/account';

export const TABS = {
  index: { href: '/', icon: 'home' },
  routines: { href: '/routines', icon: 'clipboard' },
  clients: { href: '/clients', icon: 'people' },
  programs: { href: '/programs', icon: 'calendar' },
  library: { href: '/library', icon: 'barbell' },
  progress: { href: '/progress', icon: 'stats-chart' },
  settings: { href: '/settings', icon: 'settings' },
} as const;
export type TabName = keyof typeof TABS;

export const TABS_OF: Record<Role, TabName[]> = {
  athlete: ['index', 'routines', 'library', 'progress', 'settings'],
  coach: ['index', 'clients', 'programs', 'library', 'settings'],
};

const SCREENS_UNDER: Record<TabName, string[]> = {
  index: [],
  routines: ['routine', 'add-routine', 'programs', 'program', 'starter-programs', 'assign'],
  clients: ['client', 'share-code', 'review'],
  programs: ['program', 'starter-programs', 'routine', 'assign'],
  library: ['exercise', 'exercise-editor'],
  progress: ['history', 'session', 'past-session', 'body-log'],
  settings: ['gear', 'training-maxes', 'data', 'sync-status', 'change-password', 'delete-account'],
};

/** The tab to mark while a screen shows. What belongs to none of a role's tabs belongs to Home. */
export function tabOver(screen: string, role: Role): TabName {
  const owns = (tab: TabName): boolean => tab === screen || SCREENS_UNDER[tab].includes(screen);
  return TABS_OF[role].find(owns) ?? 'index';
}

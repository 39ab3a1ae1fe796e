import type { Repositories } from '@/data/repositories/repositories';

import { useAccount } from './useAccount';

export type { Change } from '@/data/repositories/changes';

/** A write resolves once the screen's queries show it. One that fails raises a toast and rejects. */
export function useRepositories(): Repositories {
  return useAccount().repositories;
}

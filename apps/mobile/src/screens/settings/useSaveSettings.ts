import type { UserSettings } from '@rackside/domain/account';

import { useRepositories } from '@/hooks/useRepositories';
import { useUser } from '@/hooks/useUser';

export function useSaveSettings(): (changes: Partial<UserSettings>) => Promise<unknown> {
  const user = useUser();
  const { users } = useRepositories();
  return (changes) => users.update(user, changes);
}

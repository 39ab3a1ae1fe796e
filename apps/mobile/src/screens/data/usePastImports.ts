import type { PastImport } from '@rackside/domain/transfer';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components/ui';
import { useApi, useOnlineCall } from '@/hooks/useApi';
import { deleteImport, getImports } from '@/services/api/transfer';

export function usePastImports(): {
  imports: PastImport[];
  undo: UseMutationResult<void, Error, string>;
} {
  const { t } = useTranslation();
  const api = useApi();
  const callServer = useOnlineCall();
  const { data, refetch } = useQuery({ queryKey: ['imports'], queryFn: () => getImports(api) });
  const undo = useMutation({
    mutationFn: (id: string) => callServer(() => deleteImport(api, id)),
    onSuccess: () => toast.success(t('data.past.undone')),
    onError: ({ message }) => toast.error(message),
    onSettled: () => refetch(),
  });
  return { imports: data?.imports ?? [], undo };
}

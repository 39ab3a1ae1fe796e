import { MEGABYTE } from '@rackside/domain/exercise';
import {
  IMPORT_TOO_LARGE,
  MAX_IMPORT_MB,
  type ImportQuery,
  type ImportReport,
} from '@rackside/domain/transfer';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useOnlineCall } from '@/hooks/useApi';
import { postImport } from '@/services/api/transfer';

export type ImportFile = { name?: string; csv: Blob | string };
export type Choices = Pick<ImportQuery, 'unit' | 'dateOrder' | 'matches'>;

export type Import = {
  choices: Choices;
  choose: (change: Partial<Choices>) => void;
  preview: UseQueryResult<ImportReport>;
  commit: UseMutationResult<ImportReport, Error, void>;
  step: 'saving' | 'pulling';
};

export function useImport({ csv }: ImportFile): Import {
  const callServer = useOnlineCall();
  const [choices, setChoices] = useState<Choices>({ matches: {} });
  const [step, setStep] = useState<Import['step']>('saving');
  const query = { ...choices, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };

  const preview = useQuery({
    queryKey: ['importPreview', useId(), choices],
    queryFn: () => {
      const size = typeof csv === 'string' ? csv.length : csv.size;
      if (size > MAX_IMPORT_MB * MEGABYTE) throw new Error(IMPORT_TOO_LARGE);
      return callServer((api) => postImport(api, csv, { ...query, dryRun: true }));
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });

  const commit = useMutation({
    onMutate: () => setStep('saving'),
    mutationFn: () =>
      callServer(async (api) => {
        const report = await postImport(api, csv, { ...query, dryRun: false });
        setStep('pulling');
        return report;
      }),
  });

  return {
    choices,
    choose: (change) => setChoices({ ...choices, ...change }),
    preview,
    commit,
    step,
  };
}

import { exportFileName, type ExportFormat } from '@rackside/domain/transfer';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components/ui';
import { useOnlineCall } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import { getExport, mailExport } from '@/services/api/transfer';

/** A browser downloads an export. A phone has it sent to the user's e-mail. */
export function useExport(): UseMutationResult<void, Error, ExportFormat> {
  const { t } = useTranslation();
  const { files } = useServices();
  const { email } = useUser();
  const callServer = useOnlineCall();
  return useMutation({
    mutationFn: (format) =>
      callServer(async (api) => {
        if (files) return files.save(await getExport(api, format), exportFileName(format));
        await mailExport(api, format);
        toast.success(t('data.export.mailed', { email }));
      }),
    onError: ({ message }) => toast.error(message),
  });
}

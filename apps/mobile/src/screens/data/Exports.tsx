import { EXPORT_FORMATS } from '@rackside/domain/transfer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListRow, Section } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

import { useExport } from './useExport';

export function Exports(): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { mutate, isPending, variables } = useExport();
  return (
    <Section title={t('data.export.title')}>
      <ListCard>
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={format === 'csv' ? 'grid-outline' : 'code-slash-outline'}
            title={t(`data.export.${format}`)}
            subtitle={t(`data.export.${format}Hint`)}
            trailing={
              isPending && variables === format ? (
                t('data.export.preparing')
              ) : (
                <Icon name={files ? 'download-outline' : 'mail-outline'} tone="accent" />
              )
            }
            chevron={false}
            onPress={isPending ? undefined : () => mutate(format)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Hero, Screen, Text } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { Exports } from './Exports';
import { FilePicker } from './FilePicker';
import { ImportFlow } from './ImportFlow';
import { PastImports } from './PastImports';
import type { ImportFile } from './useImport';

export function DataScreen(): ReactElement {
  const { t } = useTranslation();
  const { online } = useSyncStatus();
  const [file, setFile] = useState<ImportFile>();
  const [pasted, setPasted] = useState('');

  if (file) return <ImportFlow file={file} onLeave={() => setFile(undefined)} />;

  return (
    <Screen back title={t('data.title')}>
      {!online && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('data.offline')} />
      )}
      <Hero gap="xs">
        <Text variant="title">{t('data.pick.title')}</Text>
        <Text tone="muted">{t('data.pick.message')}</Text>
      </Hero>
      <FilePicker pasted={pasted} onPaste={setPasted} onPick={setFile} />
      <PastImports />
      <Exports />
    </Screen>
  );
}

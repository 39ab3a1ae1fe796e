import { MAX_IMPORT_MB } from '@rackside/domain/transfer';
import { clsx } from 'clsx';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconTile, Text } from '@/components/ui';
import { useColors } from '@/theme';

import './DropZone.css';

/** For browsers only. An unseen file input covers it, and takes both clicks and dropped files. */
export function DropZone({ onFile }: { onFile: (file: File) => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isReady, setReady] = useState(false);
  return (
    <div
      className={clsx('drop-zone', isReady && 'drop-zone-ready')}
      style={{ '--line': colors.borderStrong, '--accent': colors.accentText } as CSSProperties}
    >
      <Column align="center" gap="xs">
        <IconTile name="document-attach-outline" tone="accent" size={48} />
        <Text variant="heading" align="center">
          {t('data.pick.choose')}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {t('data.pick.drop', { megabytes: MAX_IMPORT_MB })}
        </Text>
      </Column>
      <input
        type="file"
        accept=".csv,.tsv,.txt,text/csv"
        aria-label={t('data.pick.choose')}
        onDragEnter={() => setReady(true)}
        onDragLeave={() => setReady(false)}
        onChange={({ target: { files } }) => files?.[0] && onFile(files[0])}
      />
    </div>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Button, Card, TextField } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

import { DropZone } from './DropZone';
import type { ImportFile } from './useImport';

type Props = {
  pasted: string;
  onPaste: (text: string) => void;
  onPick: (file: ImportFile) => void;
};

export function FilePicker({ pasted, onPaste, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { apiUrl, files } = useServices();
  const [isPasting, setPasting] = useState(!files || pasted !== '');

  return (
    <Card>
      {files && <DropZone onFile={(file) => onPick({ name: file.name, csv: file })} />}
      {isPasting ? (
        <>
          <TextField
            multiline
            autoCorrect={false}
            autoCapitalize="none"
            label={t('data.pick.paste')}
            hint={files ? undefined : t('data.pick.pasteHint')}
            value={pasted}
            style={styles.text}
            onChangeText={onPaste}
          />
          <Button
            label={t('data.pick.preview')}
            disabled={pasted.trim() === ''}
            onPress={() => onPick({ csv: pasted })}
          />
        </>
      ) : (
        <Button
          size="sm"
          variant="ghost"
          label={t('data.pick.pasteInstead')}
          onPress={() => setPasting(true)}
        />
      )}
      {!files && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('data.pick.openWeb')}
          onPress={() => Linking.openURL(`${apiUrl}/data`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { height: 140 },
});

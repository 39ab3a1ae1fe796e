import { parseShareId, parseShareLink, type ShareKind } from '@rackside/domain/coaching';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, TextField } from '@/components/ui';

import { QrScanner } from './QrScanner';

type Props = {
  kind: ShareKind;
  label: string;
  submitLabel: string;
  error?: string;
  busy?: boolean;
  /** Gets `null` for text or a QR code that cannot be a code of this kind. */
  onSubmit: (shareId: string | null) => void;
};

/** Takes a share code from the camera or the keyboard. */
export function CodeEntry({
  kind,
  label,
  submitLabel,
  error,
  busy,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const submit = (): void => onSubmit(parseShareId(text) ?? parseShareLink(kind, text.trim()));
  return (
    <Card gap="lg">
      <QrScanner onScan={(scanned) => onSubmit(parseShareLink(kind, scanned))} />
      <Divider />
      <TextField
        label={label}
        placeholder={t('coach.code.placeholder')}
        value={text}
        error={error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button variant="strong" label={submitLabel} busy={busy} onPress={submit} />
    </Card>
  );
}

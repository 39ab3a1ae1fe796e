import { shareLink, type ShareKind } from '@rackside/domain/coaching';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { Button, Hero, Row, Text, toast } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { palettes, radius } from '@/theme';

type Props = { kind: ShareKind; shareId: string; title: string; shareText: string };

/** A code as a QR picture and in letters, with the ways to pass it on. */
export function QrCard({ kind, shareId, title, shareText }: Props): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const picture = useRef<Svg | null>(null);

  const copy = async (): Promise<void> => {
    await sharing.copy(shareId);
    toast.success(t('coach.code.copied'));
  };
  const shareAsText = async (): Promise<void> => {
    if ((await sharing.shareText(shareText)) === 'copied') toast.success(t('coach.code.copied'));
  };
  const shareAsImage = (): void =>
    picture.current?.toDataURL((pngBase64) =>
      sharing.shareImage({ pngBase64, name: `rackside-${shareId}` }),
    );

  return (
    <Hero align="center">
      <Text variant="overline" tone="accent" align="center">
        {title}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('coach.code.qrLabel', { code: shareId })}
        style={styles.picture}
      >
        <QRCode
          value={shareLink(kind, shareId)}
          size={208}
          quietZone={24}
          color={palettes.light.text}
          backgroundColor={palettes.light.card}
          getRef={(svg: Svg | null) => {
            picture.current = svg;
          }}
        />
      </View>
      <Text selectable variant="numeralLarge" style={styles.code}>
        {shareId}
      </Text>
      <Row wrap style={styles.actions}>
        <Button
          icon="copy-outline"
          label={t('coach.code.copy')}
          style={styles.wholeLine}
          onPress={copy}
        />
        <Button
          variant="quiet"
          size="sm"
          label={t('coach.code.shareText')}
          style={styles.action}
          onPress={shareAsText}
        />
        <Button
          variant="quiet"
          size="sm"
          label={t('coach.code.shareImage')}
          style={styles.action}
          onPress={shareAsImage}
        />
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radius.card, overflow: 'hidden' },
  code: { letterSpacing: 5 },
  actions: { width: '100%', maxWidth: 400 },
  wholeLine: { width: '100%' },
  action: { flexGrow: 1 },
});

import { CameraView } from 'expo-camera';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Column, Text } from '@/components/ui';
import { prepareQrReader } from '@/services/qrReader';
import { radius, themedStyles } from '@/theme';

export function QrScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [camera, setCamera] = useState<'off' | 'starting' | 'on' | 'unavailable'>('off');
  // The camera reports a code on every frame until it is taken off the screen.
  const hasScanned = useRef(false);
  const giveUp = useCallback(() => setCamera('unavailable'), []);

  const start = (): void => {
    hasScanned.current = false;
    setCamera('starting');
    prepareQrReader().then((isAllowed) => setCamera(isAllowed ? 'on' : 'unavailable'), giveUp);
  };

  if (camera === 'unavailable')
    return <Banner tone="warning" icon="videocam-off-outline" message={t('coach.code.noCamera')} />;
  if (camera !== 'on')
    return (
      <Button
        size="lg"
        icon="scan"
        label={t('coach.code.scan')}
        busy={camera === 'starting'}
        onPress={start}
      />
    );

  return (
    <Column>
      <View style={styles.viewfinder}>
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onMountError={giveUp}
          onBarcodeScanned={({ data }) => {
            if (hasScanned.current) return;
            hasScanned.current = true;
            setCamera('off');
            onScan(data);
          }}
        />
        <View style={styles.frame} />
      </View>
      <Text tone="muted" align="center">
        {t('coach.code.aim')}
      </Text>
      <Button
        variant="quiet"
        label={t('coach.code.stopScanning')}
        onPress={() => setCamera('off')}
      />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  viewfinder: {
    height: 280,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  frame: {
    width: 200,
    height: 200,
    borderRadius: radius.hero,
    borderWidth: 3,
    borderColor: colors.onAccent,
  },
}));

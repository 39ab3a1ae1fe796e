import { Asset } from 'expo-asset';
import { Camera } from 'expo-camera';
import { Platform } from 'react-native';

/** Asks for the camera, and resolves with whether QR codes can be scanned. */
export async function prepareQrReader(): Promise<boolean> {
  if (Platform.OS === 'web') {
    // Left alone, expo-camera would fetch its decoder from a CDN.
    const { prepareZXingModule } = await import('barcode-detector/polyfill');
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps it out of the phone apps
    const decoder = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
    prepareZXingModule({ overrides: { locateFile: () => decoder.uri } });
  }
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

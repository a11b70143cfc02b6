import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPermission, ScannerProps } from '@/types/inputs';
import { BARCODE_TYPES, getBarcodeText } from './barcodes';

export type Camera = {
  /** Resolves to `undetermined` whenever `requestPermission` would show the system's prompt. */
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** The camera preview, which fills its parent. The camera runs for as long as it is mounted. */
  Scanner: ComponentType<ScannerProps>;
};

function Scanner({ isTorchOn, onScan, onError }: ScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={(barcode) => {
        const text = getBarcodeText(barcode);
        if (text !== null) onScan(text);
      }}
      onMountError={onError}
    />
  );
}

/** Android reports an expired "Only this time" grant as denied, although it would show its prompt again. */
async function getPermission(): Promise<CameraPermission> {
  const { status, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

export const deviceCamera: Camera = {
  getPermission,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  openSettings,
  Scanner,
};

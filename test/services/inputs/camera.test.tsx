import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { deviceCamera } from '@/services/inputs/camera';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn() },
}));

const WIFI_TEXT = 'WIFI:T:WPA;S:Guest;P:secret;;';

function renderScanner(onScan = jest.fn()) {
  render(<deviceCamera.Scanner isTorchOn onScan={onScan} onError={jest.fn()} />);
  return screen.UNSAFE_getByType('CameraView').props;
}

test('passes the torch and all thirteen barcode types to the camera', () => {
  const { enableTorch, barcodeScannerSettings } = renderScanner();

  expect(enableTorch).toBe(true);
  expect(new Set(barcodeScannerSettings.barcodeTypes).size).toBe(13);
});

test.each([
  ["Android's raw payload", { type: 'qr', data: 'Guest secret', raw: WIFI_TEXT }, [WIFI_TEXT]],
  ["iOS's data", { type: 'qr', data: WIFI_TEXT }, [WIFI_TEXT]],
  ['UPC-E as its UPC-A number', { type: 'upc_e', data: '04252614' }, ['042100005264']],
  ['EAN-8 unchanged', { type: 'ean8', data: '96385074' }, ['96385074']],
  ['nothing for a missing value on Android', { type: 'qr', data: 'null', raw: 'null' }, []],
  ['nothing for a missing value on iOS', { type: 'qr' }, []],
])('reports %s', (_description, barcode, expectedTexts) => {
  const onScan = jest.fn();

  renderScanner(onScan).onBarcodeScanned(barcode);

  expect(onScan.mock.calls.flat()).toEqual(expectedTexts);
});

test.each([
  ['a grant', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['an expired one-time grant', 'undetermined', { status: 'denied', granted: false, canAskAgain: true }],
])('reports %s as %s', async (_description, expectedPermission, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await deviceCamera.getPermission()).toBe(expectedPermission);
});

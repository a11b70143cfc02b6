import { createBarcodeSvg } from '@/components/previews/barcodeSvg';
import type { ScannerProps } from '@/types/inputs';
import { type ReactElement, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

const SAMPLE_TEXT = 'https://example.com/menu?table=12';

/** A still picture of a QR code in place of the camera. A click on it counts as a read. */
export function FakeScanner({ isTorchOn, onScan }: ScannerProps): ReactElement {
  const svg = useMemo(() => createBarcodeSvg('qrcode', SAMPLE_TEXT), []);
  return (
    <Pressable
      testID="fake-scanner"
      onPress={() => onScan(SAMPLE_TEXT)}
      style={[styles.table, isTorchOn && styles.litTable]}
    >
      <View style={[styles.paper, isTorchOn && styles.litPaper]}>
        <SvgXml xml={svg} width="100%" height="100%" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#2A2622' },
  litTable: { backgroundColor: '#8A7B6A' },
  paper: {
    width: '44%',
    aspectRatio: 1,
    padding: 12,
    backgroundColor: '#DDDDDD',
    transform: [{ rotate: '-5deg' }],
  },
  litPaper: { backgroundColor: '#FFFFFF' },
});

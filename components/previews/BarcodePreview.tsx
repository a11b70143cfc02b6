import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Preview } from '@/engine';
import { SPACING } from '@/utils/theme';
import { Barcode } from './Barcode';

export function BarcodePreview({ symbology, digits }: Extract<Preview, { type: 'barcode' }>): ReactElement {
  return (
    <Barcode symbology={symbology} text={digits} label={`Barcode of ${digits}`} style={styles.barcode} />
  );
}

const styles = StyleSheet.create({
  barcode: { height: 190, paddingVertical: SPACING.medium, marginBottom: SPACING.medium },
});

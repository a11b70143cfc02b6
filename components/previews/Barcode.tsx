import { type ReactElement, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { FIXED_COLORS, SPACING } from '@/utils/theme';
import { waitForPaint } from '@/utils/waitForPaint';
import type { Symbology } from './barcodeSvg';

type BarcodeProps = { symbology: Symbology; text: string; label: string; style: StyleProp<ViewStyle> };

/** A scannable code: black on white in both themes. It is drawn after the screen around it has appeared. */
export function Barcode({ symbology, text, label, style }: BarcodeProps): ReactElement {
  const [svg, setSvg] = useState<string | null>(null);

  useEffect(() => {
    void waitForPaint().then(() => {
      const { createBarcodeSvg } = require('./barcodeSvg') as typeof import('./barcodeSvg');
      setSvg(createBarcodeSvg(symbology, text));
    });
  }, [symbology, text]);

  return (
    <View accessible role="img" aria-label={label} style={[styles.background, style]}>
      {svg !== null && <SvgXml xml={svg} width="100%" height="100%" />}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: FIXED_COLORS.white, padding: SPACING.large },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { Preview } from '@/engine';
import { FIXED_COLORS, SPACING } from '@/utils/theme';

export function ColorSwatch({
  hex,
  contrastWithBlack,
  contrastWithWhite,
}: Extract<Preview, { type: 'color' }>): ReactElement {
  const { colors } = useTheme();
  const blackRatio = `${contrastWithBlack.toFixed(1)}:1`;
  const whiteRatio = `${contrastWithWhite.toFixed(1)}:1`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Swatch of ${hex}. Contrast ${blackRatio} with black and ${whiteRatio} with white.`}
      style={[styles.swatch, { borderColor: colors.divider }]}
    >
      {/* A translucent color is drawn over black and over white, as its two ratios are measured. */}
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View style={[styles.half, { backgroundColor: FIXED_COLORS.black }]} />
        <View style={[styles.half, { backgroundColor: FIXED_COLORS.white }]} />
      </View>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: hex }]} />
      <AppText size="title" style={{ color: FIXED_COLORS.black }}>
        Aa {blackRatio}
      </AppText>
      <AppText size="title" style={{ color: FIXED_COLORS.white }}>
        Aa {whiteRatio}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    height: 180,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    justifyContent: 'space-between',
    padding: SPACING.medium,
    marginBottom: SPACING.medium,
    borderWidth: 1,
  },
  backdrop: { flexDirection: 'row' },
  half: { flex: 1 },
});

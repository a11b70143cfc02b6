import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED_COLORS, SPACING } from '@/utils/theme';

const CORNERS_PATH = 'M2 19V2H19 M81 2H98V19 M98 81V98H81 M19 98H2V81';

/** Four corners over the camera picture. A dark outline keeps them visible on white paper. */
export function ScanFrame(): ReactElement {
  return (
    <View style={styles.overlay} aria-hidden>
      <Svg viewBox="0 0 100 100" width="67%" height="100%" fill="none" strokeLinecap="square">
        <Path d={CORNERS_PATH} stroke={FIXED_COLORS.black} strokeOpacity={0.4} strokeWidth={2} />
        <Path d={CORNERS_PATH} stroke={FIXED_COLORS.white} strokeWidth={1.2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    paddingVertical: SPACING.medium,
    pointerEvents: 'none',
  },
});

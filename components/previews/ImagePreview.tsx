import { toBase64 } from '@exodus/bytes/base64.js';
import { type ReactElement, useMemo, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { Preview } from '@/engine';
import { SPACING } from '@/utils/theme';

/** Shows decoded image bytes, or nothing if the phone cannot decode them. */
export function ImagePreview({ mediaType, bytes }: Extract<Preview, { type: 'image' }>): ReactElement | null {
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(() => ({ uri: `data:${mediaType};base64,${toBase64(bytes)}` }), [mediaType, bytes]);
  if (hasFailed) return null;
  return (
    <Image
      accessible
      role="img"
      aria-label="Decoded image"
      source={source}
      resizeMode="contain"
      onError={() => setHasFailed(true)}
      style={[styles.image, { backgroundColor: colors.divider }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: 220, marginBottom: SPACING.medium },
});

import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { type ColorName, FONT_FAMILIES, TEXT_SIZES, type TextSize } from '@/utils/theme';

type AppTextProps = TextProps & { size?: TextSize; color?: ColorName; font?: keyof typeof FONT_FAMILIES };

/** All text in the app. It reads left to right, so that a right-to-left value cannot reorder its surroundings. */
export function AppText({
  size = 'body',
  color = 'text',
  font = 'text',
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize, lineHeight, maxScale } = TEXT_SIZES[size];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[font],
          fontSize,
          lineHeight,
          writingDirection: 'ltr',
        },
        style,
      ]}
      {...props}
    />
  );
}

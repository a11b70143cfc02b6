import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { ValueFormat } from '@/types/field';
import { sanitizeDisplayText } from '@/utils/displayText';
import { tokenizeSyntax } from '@/utils/syntax';
import type { ColorName } from '@/utils/theme';
import { AppText } from './AppText';

type CodeTextProps = TextProps & {
  text: string;
  format?: ValueFormat;
  size?: 'value' | 'label';
  color?: ColorName;
};

/** Inspected text in the monospace font: syntax-colored, inert, and with invisible characters escaped. */
export function CodeText({ text, format = 'text', size = 'label', ...props }: CodeTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText font="code" size={size} textBreakStrategy="simple" {...props}>
      {tokenizeSyntax(sanitizeDisplayText(text), format).map((token, index) =>
        token.color === null ? (
          token.text
        ) : (
          <Text key={index} style={{ color: colors[token.color] }}>
            {token.text}
          </Text>
        ),
      )}
    </AppText>
  );
}

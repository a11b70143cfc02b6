import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ValueFormat } from '@/types/field';
import { CodeText } from './CodeText';

type CodeBlockProps = {
  text: string;
  format: ValueFormat;
  /** Cuts a formatted line at the right edge instead of wrapping it. */
  truncatesLines?: boolean;
};

const POINTS_PER_SPACE = 7;

/** Deeper indentation would leave no room for the text. */
const MAX_INDENTATION = 20 * POINTS_PER_SPACE;

/** Several lines of inspected text. A wrapped line of JSON or XML keeps its indentation. */
export function CodeBlock({ text, format, truncatesLines = false }: CodeBlockProps): ReactElement {
  if (format === 'text') return <CodeText text={text} />;
  return (
    <View>
      {text.split('\n').map((line, index) => {
        const content = line.replace(/^ +/, '');
        const paddingLeft = Math.min((line.length - content.length) * POINTS_PER_SPACE, MAX_INDENTATION);
        return (
          <CodeText
            key={index}
            text={content}
            format={format}
            numberOfLines={truncatesLines ? 1 : undefined}
            style={{ paddingLeft }}
          />
        );
      })}
    </View>
  );
}

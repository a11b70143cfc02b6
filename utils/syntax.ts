import type { ValueFormat } from '@/types/field';
import type { ColorName } from './theme';

export type SyntaxToken = { text: string; color: ColorName | null };

/** Each pattern captures the part to color. The patterns work on any run of whole lines of formatted text. */
const HIGHLIGHTS: Partial<Record<ValueFormat, { pattern: RegExp; color: ColorName }>> = {
  json: { pattern: /(^ *"(?:[^"\\\n]|\\.)*")(?=:)/m, color: 'syntaxKey' },
  xml: { pattern: /(<[/?]?[\w:.-]+|[/?]?>)/, color: 'syntaxKey' },
  bytes: { pattern: /(^[\da-f]+)/m, color: 'secondary' },
};

/** Splits `text` into tokens whose concatenation is `text`. */
export function tokenizeSyntax(text: string, format: ValueFormat): SyntaxToken[] {
  const highlight = HIGHLIGHTS[format];
  if (!highlight) return [{ text, color: null }];
  return text
    .split(highlight.pattern)
    .map((part, index) => ({ text: part, color: index % 2 === 1 ? highlight.color : null }))
    .filter((token) => token.text !== '');
}

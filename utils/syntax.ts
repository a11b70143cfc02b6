import type { ValueFormat } from '@/types/field';
import type { ColorName } from './theme';

export type SyntaxToken = { text: string; color: ColorName | null };

/** Each pattern captures the part to color in one line without its indentation. */
const HIGHLIGHTS: Partial<Record<ValueFormat, { pattern: RegExp; color: ColorName }>> = {
  json: { pattern: /(^"(?:[^"\\\n]|\\.)*")(?=:)/, color: 'syntaxKey' },
  xml: { pattern: /(<[/?]?[\w:.-]+|[/?]?>)/, color: 'syntaxKey' },
  bytes: { pattern: /(^[\da-f]+)/, color: 'secondary' },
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

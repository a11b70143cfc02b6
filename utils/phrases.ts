const NON_BREAKING_SPACE = '\u00a0';
const MAX_UNBROKEN_LENGTH = 16;

/** Joins the phrases of a summary with dots. A line never breaks inside a short phrase or before a dot. */
export function joinPhrases(phrases: string[]): string {
  return phrases
    .map((phrase) =>
      phrase.length <= MAX_UNBROKEN_LENGTH ? phrase.replaceAll(' ', NON_BREAKING_SPACE) : phrase,
    )
    .join(`${NON_BREAKING_SPACE}· `);
}

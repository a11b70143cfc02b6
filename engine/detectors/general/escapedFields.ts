/** Splits `text` at each `separator` that no backslash escapes. The parts keep their escapes. */
export function splitAtUnescaped(text: string, separator: string): string[] {
  const parts: string[] = [];
  let start = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (text[index] === '\\') {
      index += 1;
    } else if (text[index] === separator) {
      parts.push(text.slice(start, index));
      start = index + 1;
    }
  }
  return [...parts, text.slice(start)];
}

/** Resolves the backslash escapes of Wi-Fi codes, MECARD and vCard. Any other backslash is literal. */
export function resolveEscapes(text: string): string {
  return text.replace(/\\([\\;,:"])/g, '$1');
}

/** Parses `SCHEME:NAME:value;NAME:value;;`, the syntax of Wi-Fi codes and MECARD. Values keep their escapes. */
export function parseSchemeFields(text: string): [name: string, escapedValue: string][] {
  return splitAtUnescaped(text.slice(text.indexOf(':') + 1), ';').flatMap((field) => {
    const colonIndex = field.indexOf(':');
    return colonIndex < 1
      ? []
      : [[field.slice(0, colonIndex).trim().toUpperCase(), field.slice(colonIndex + 1)]];
  });
}

import { getDecodedText } from '@/test/engine/support/decodedOutput';
import { getKindChain, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test.each([
  ['a surrogate pair', 'go \\ud83d\\ude80', 'go 🚀'],
  ['a braced code point', 'go \\u{1F680}', 'go 🚀'],
  ['a Python code point', 'go \\U0001F680', 'go 🚀'],
  ['a Python byte string', "b'caf\\xc3\\xa9'", 'café'],
  ['octal bytes', 'caf\\303\\251', 'café'],
  ['a Latin-1 escape', 'caf\\xe9 noir', 'café noir'],
  ['line breaks and tabs', 'line one\\nline two\\tend', 'line one\nline two\tend'],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'escaped-string')).toBe(expected);
});

test('inspects escaped JSON', () => {
  expect(getKindChain('{\\"a\\":1}')).toEqual(['escaped-string', 'json']);
});

test.each(['C:\\temp\\new', '\\\\server\\share', 'DOMAIN\\nick', '^\\d+\\x20$', '\\u{110000}'])(
  'does not read %j as an escaped string',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('escaped-string');
  },
);

test('leaves a log line with escapes in a quoted part to be searched for values', () => {
  const line = String.raw`203.0.113.9 - - [12/Jan/2027:10:15:32 +0000] "\x16\x03\x01" 400 157 "-" "-"`;

  expect(inspectInput(line)[0].children.map(({ kind }) => kind)).toEqual(['ipv4', 'http-date']);
});

test('decodes the code point escapes of Perl', () => {
  expect(getDecodedText('\\x{414}\\x{430}', 'escaped-string')).toBe('Да');
});

test('leaves out a last escape that is cut off', () => {
  expect(getDecodedText('caf\\u00e9 cr\\u00', 'escaped-string')).toBe('café cr');
});

test('does not read TeX commands as escapes', () => {
  expect(getTopLevelKinds('\\textbf{note} \\newline \\times')).not.toContain('escaped-string');
});

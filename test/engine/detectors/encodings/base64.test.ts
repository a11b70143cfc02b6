import { encodeBase64 } from '@/test/engine/support/base64';
import { getDecodedText, findNoticeMessages, SENTENCE } from '@/test/engine/support/decodedOutput';
import {
  findCard,
  getFieldValues,
  getKindChain,
  getTopLevelKinds,
  inspectInput,
} from '@/test/engine/support/inspect';

test.each([
  ['padded text', 'aGVsbG8gd29ybGQ=', 'hello world'],
  ['unpadded text', 'aGVsbG8gd29ybGQ', 'hello world'],
  ['a short word', 'cm9vdA==', 'root'],
  ['the URL-safe alphabet', 'd2hhdD8_PyA-Pj4gbm93', 'what??? >>> now'],
  ['indented lines', encodeBase64(SENTENCE).replace(/.{24}/g, '$&\r\n  '), SENTENCE],
  ['UTF-16LE', encodeBase64(Buffer.from(SENTENCE, 'utf16le')), SENTENCE],
  ['UTF-16BE with a BOM', encodeBase64(Buffer.from(`\ufeff${SENTENCE}`, 'utf16le').swap16()), SENTENCE],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'base64')).toBe(expected);
});

test('inspects the decoded text', () => {
  expect(getKindChain('eyJhIjoxfQ==')).toEqual(['base64', 'json']);
});

test('quotes a short output in the summary', () => {
  expect(inspectInput('aGVsbG8gd29ybGQ=')[0].summary).toBe('hello world');
});

test('keeps a decoded secret out of the summary', () => {
  const input = encodeBase64('postgres://app:hunter2pw@db.example.com/main');

  expect(inspectInput(input)[0].summary).toBe('44 bytes of text');
});

test('shows random data as bytes', () => {
  expect(getFieldValues(findCard('q83vASNFZ4mrze8BI0VniQ==', 'base64'))).toMatchObject({
    'Decoded bytes': 'abcdef0123456789abcdef0123456789',
  });
});

test('lists the readable strings in binary data', () => {
  expect(getFieldValues(findCard(encodeBase64('\0\x01release-notes\0'), 'base64'))).toMatchObject({
    'Readable strings': 'release-notes',
  });
});

test('warns when the end is cut off', () => {
  expect(findNoticeMessages(encodeBase64(SENTENCE).slice(0, 41), 'base64')).toEqual([
    'The end is cut off or damaged',
  ]);
});

test('reads the text before an ellipsis', () => {
  expect(getDecodedText(`${encodeBase64(SENTENCE).slice(0, 40)}…`, 'base64')).toBe(SENTENCE.slice(0, 30));
});

test('drops a character that truncation split', () => {
  expect(getDecodedText(encodeBase64('сборка прошла успешно').slice(0, 48), 'base64')).toBe(
    'сборка прошла успеш',
  );
});

test('does not read a path of ordinary words as Base64 or Protobuf', () => {
  expect(getKindChain('/blog/posts/archive')).toEqual(['plain-text']);
});

test.each([
  'Username',
  'ReWriter',
  'sourceMappingURL',
  'XMLHttpRequestEventTarget',
  'see you next week',
  '168934d45425259a',
])('does not read %j as Base64', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('base64');
});

test.each([
  ['Windows-1252', Buffer.from('Le dépôt est fermé', 'latin1'), 'Le dépôt est fermé'],
  ['UTF-16BE without a BOM', Buffer.from(SENTENCE, 'utf16le').swap16(), SENTENCE],
  ['Cyrillic UTF-16LE without a BOM', Buffer.from('Сервер не отвечает', 'utf16le'), 'Сервер не отвечает'],
])('decodes text in %s', (_encoding, bytes, expected) => {
  expect(getDecodedText(encodeBase64(bytes), 'base64')).toBe(expected);
});

test('does not take MessagePack strings for Windows-1252 text', () => {
  expect(getKindChain(encodeBase64(Buffer.from('\x92\xa7primary\xa7replica', 'latin1')))).toEqual([
    'base64',
    'msgpack',
  ]);
});

test('decodes a value after the base64: prefix', () => {
  expect(getDecodedText(`base64:${encodeBase64(SENTENCE)}`, 'base64')).toBe(SENTENCE);
});

test('restores a plus that form decoding turned into a space', () => {
  const text = 'redirect the output > log';

  expect(getDecodedText(encodeBase64(text).replace('+', ' '), 'base64')).toBe(text);
});

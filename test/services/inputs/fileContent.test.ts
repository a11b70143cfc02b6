import { readFileContent } from '@/services/inputs/fileContent';
import { MAX_INPUT_BYTES } from '@/utils/inputSize';

function createFile(bytes: Uint8Array, size = bytes.length) {
  return {
    size,
    readHeader: (byteCount: number) => bytes.subarray(0, byteCount),
    readBytes: jest.fn(async () => bytes),
    scanImage: async () => ['scanned'],
  };
}

describe.each([
  ['JSON', '{\n  "name": "Zoë 😀"\n}\n'],
  ['token', 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl\n'],
  ['plain-text', 'First line\nZweite Zeile: Grüße\n'],
])('a %s file', (_kind, text) => {
  const windowsText = text.replaceAll('\n', '\r\n');

  test.each([
    ['LF', Buffer.from(text)],
    ['CRLF', Buffer.from(windowsText)],
    ['CR', Buffer.from(text.replaceAll('\n', '\r'))],
    ['a UTF-8 BOM', Buffer.from(`\ufeff${windowsText}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${windowsText}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${windowsText}`, 'utf16le').swap16()],
  ])('saved with %s gives the clean text', async (_form, bytes) => {
    expect(await readFileContent(createFile(bytes))).toEqual({ type: 'text', text });
  });
});

test('reads a file of exactly 1 MB', async () => {
  expect(await readFileContent(createFile(Buffer.alloc(MAX_INPUT_BYTES, 'a')))).toMatchObject({
    type: 'text',
  });
});

test('refuses a larger file without reading it', async () => {
  const file = createFile(Buffer.from('text'), MAX_INPUT_BYTES + 1);

  expect(await readFileContent(file)).toEqual({ type: 'too-large' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('scans an image whatever its size', async () => {
  const file = createFile(Buffer.from('ffd8ffe0', 'hex'), 5 * MAX_INPUT_BYTES);

  expect(await readFileContent(file)).toEqual({ type: 'image', codeTexts: ['scanned'] });
});

test('names the type of a binary file', async () => {
  expect(await readFileContent(createFile(Buffer.from('504b03040a000000', 'hex')))).toEqual({
    type: 'not-text',
    fileTypeName: 'ZIP archive',
  });
});

test('refuses text in a legacy encoding, which UTF-8 would garble', async () => {
  expect(await readFileContent(createFile(Buffer.from('café au lait', 'latin1')))).toEqual({
    type: 'not-text',
    fileTypeName: null,
  });
});

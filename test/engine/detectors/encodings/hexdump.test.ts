import { getDecodedText, getNoticeMessages } from '@/test/engine/support/decodedOutput';
import { getTopLevelKinds } from '@/test/engine/support/inspect';

const TEXT = 'All checks passed today';

test.each([
  [
    'xxd',
    '00000000: 416c 6c20 6368 6563 6b73 2070 6173 7365  All checks passe\n00000010: 6420 746f 6461 79                        d today\n',
    TEXT,
  ],
  [
    'xxd -g1',
    '00000000: 41 6c 6c 20 63 68 65 63 6b 73 20 70 61 73 73 65  All checks passe\n00000010: 64 20 74 6f 64 61 79                             d today\n',
    TEXT,
  ],
  [
    'xxd -e',
    '00000000: 206c6c41 63656863 7020736b 65737361  All checks passe\n00000010: 6f742064   796164                    d today\n',
    TEXT,
  ],
  [
    'xxd -b',
    '00000000: 01000001 01101100 01101100 00100000 01100011 01101000  All ch\n00000006: 01100101 01100011 01101011 01110011 00100000 01110000  ecks p\n0000000c: 01100001 01110011 01110011 01100101 01100100 00100000  assed \n00000012: 01110100 01101111 01100100 01100001 01111001           today\n',
    TEXT,
  ],
  [
    'hexdump',
    '0000000 6c41 206c 6863 6365 736b 7020 7361 6573\n0000010 2064 6f74 6164 0079                    \n0000017\n',
    TEXT,
  ],
  [
    'hexdump -C',
    '00000000  41 6c 6c 20 63 68 65 63  6b 73 20 70 61 73 73 65  |All checks passe|\n00000010  64 20 74 6f 64 61 79                              |d today|\n00000017\n',
    TEXT,
  ],
  [
    'od -tx1',
    '0000000 41 6c 6c 20 63 68 65 63 6b 73 20 70 61 73 73 65\n0000020 64 20 74 6f 64 61 79\n0000027\n',
    TEXT,
  ],
  ['od -x', '0000000 6c41 206c 6863 6365 736b 7020 7361 6573\n0000020 2064 6f74 6164 0079\n0000027\n', TEXT],
  [
    'od -Ax -tx1z',
    '000000 41 6c 6c 20 63 68 65 63 6b 73 20 70 61 73 73 65  >All checks passe<\n000010 64 20 74 6f 64 61 79                             >d today<\n000017\n',
    TEXT,
  ],
  [
    'a dump after its command',
    '$ xxd notes\n00000000: 416c 6c20 6368 6563 6b73 2070 6173 7365  All checks passe\n00000010: 6420 746f 6461 79                        d today\n',
    TEXT,
  ],
  [
    'OpenSSL',
    '0000 - 41 6c 6c 20 63 68 65 63-6b 73 20 70 61 73 73 65   All checks passe\n0010 - 64 20 74 6f 64 61 79                              d today',
    TEXT,
  ],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'hexdump')).toBe(expected);
});

test('keeps the last byte of an odd-length xxd dump', () => {
  expect(getDecodedText('00000000: 6f64 6420 7369 7a65 21                   odd size!\n', 'hexdump')).toBe(
    'odd size!',
  );
});

test('does not read a text column of hex letters as bytes', () => {
  expect(getDecodedText('00000000: 6361 6665 2062 6162 65                   cafe babe\n', 'hexdump')).toBe(
    'cafe babe',
  );
});

test('expands repeated rows', () => {
  expect(
    getDecodedText(
      '00000000  41 41 41 41 41 41 41 41  41 41 41 41 41 41 41 41  |AAAAAAAAAAAAAAAA|\n*\n00000030  65 6e 64                                          |end|\n00000033\n',
      'hexdump',
    ),
  ).toBe(`${'A'.repeat(48)}end`);
});

test('stops expanding repeated rows at the size limit', () => {
  expect(
    getNoticeMessages(
      '00000000  41 41 41 41 41 41 41 41  41 41 41 41 41 41 41 41  |AAAAAAAAAAAAAAAA|\n*\nfffffff0',
      'hexdump',
    ),
  ).toEqual(['Too large to expand: stopped after 1 row']);
});

test('warns about a missing row', () => {
  expect(
    getNoticeMessages(
      '00000000: 416c 6c20  All \n00000004: 6368 6563  chec\n0000000c: 6173 7365  asse\n00000010: 6420 746f  d to\n00000014: 6461 79    day\n',
      'hexdump',
    ),
  ).toEqual(['Stopped after 2 rows: the next line is damaged or out of sequence']);
});

test.each(['2020 12 31', '1990 2000 2010\n2020 2030 2040'])('does not read %j as a hex dump', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('hexdump');
});

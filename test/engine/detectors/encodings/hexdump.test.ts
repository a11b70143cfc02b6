import { getDecodedText, findNoticeMessages } from '@/test/engine/support/decodedOutput';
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
    'od',
    '0000000 066101 020154 064143 061545 071553 070040 071541 062563\n0000020 020144 067564 060544 000171\n0000027\n',
    TEXT,
  ],
  [
    'od -b',
    '0000000 101 154 154 040 143 150 145 143 153 163 040 160 141 163 163 145\n0000020 144 040 164 157 144 141 171\n0000027\n',
    TEXT,
  ],
  [
    'od -c',
    '0000000   A   l   l       c   h   e   c   k   s       p   a   s   s   e\n0000020   d       t   o   d   a   y\n0000027\n',
    TEXT,
  ],
  [
    'od -tu1',
    '0000000  65 108 108  32  99 104 101  99 107 115  32 112  97 115 115 101\n0000020 100  32 116 111 100  97 121\n0000027\n',
    TEXT,
  ],
  [
    'od -tx1c',
    '0000000  41  6c  6c  20  63  68  65  63  6b  73  20  70  61  73  73  65\n          A   l   l       c   h   e   c   k   s       p   a   s   s   e\n0000020  64  20  74  6f  64  61  79\n          d       t   o   d   a   y\n0000027\n',
    TEXT,
  ],
  [
    'hexdump -c',
    '0000000   A   l   l       c   h   e   c   k   s       p   a   s   s   e\n0000010   d       t   o   d   a   y                                    \n0000017\n',
    TEXT,
  ],
  [
    'od -c of macOS',
    '0000000    A   l   l       c   h   e   c   k   s       p   a   s   s   e\n0000020    d       t   o   d   a   y                                    \n0000027\n',
    TEXT,
  ],
  [
    'GDB',
    '0x404004 <note+0>:\t0x41\t0x6c\t0x6c\t0x20\t0x63\t0x68\t0x65\t0x63\n0x40400c <note+8>:\t0x6b\t0x73\t0x20\t0x70\t0x61\t0x73\t0x73\t0x65\n0x404014 <note+16>:\t0x64\t0x20\t0x74\t0x6f\t0x64\t0x61\t0x79',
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
    findNoticeMessages(
      '00000000  41 41 41 41 41 41 41 41  41 41 41 41 41 41 41 41  |AAAAAAAAAAAAAAAA|\n*\nfffffff0',
      'hexdump',
    ),
  ).toEqual(['Too large to expand: stopped after 1 row']);
});

test('warns about a missing row', () => {
  expect(
    findNoticeMessages(
      '00000000: 416c 6c20  All \n00000004: 6368 6563  chec\n0000000c: 6173 7365  asse\n00000010: 6420 746f  d to\n00000014: 6461 79    day\n',
      'hexdump',
    ),
  ).toEqual(['Stopped after 2 rows: the next line is damaged or out of sequence']);
});

test.each(['2020 12 31', '1990 2000 2010\n2020 2030 2040'])('does not read %j as a hex dump', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('hexdump');
});

test('decodes the escapes and octal bytes of od -c', () => {
  expect(getDecodedText('0000000   c   a   f 303 251  \\t   n   o   i   r  \\n\n0000013\n', 'hexdump')).toBe(
    'café\tnoir\n',
  );
});

test('restores a space that was trimmed from the end of an od -c row', () => {
  expect(
    getDecodedText(
      '0000000   f   i   f   t   e   e   n       l   e   t   t   e   r   s\n0000020   e   n   d\n0000023\n',
      'hexdump',
    ),
  ).toBe('fifteen letters end');
});

test('finds octal offsets after a repeated first row', () => {
  expect(
    getDecodedText(
      '0000000 4141 4141 4141 4141 4141 4141 4141 4141\n*\n0000100 6c41 206c 6863 6365 736b 7020 7361 6573\n0000120 2064 6f74 6164 0079\n0000127\n',
      'hexdump',
    ),
  ).toBe(`${'A'.repeat(64)}${TEXT}`);
});

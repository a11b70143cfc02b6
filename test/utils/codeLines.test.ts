import fc from 'fast-check';
import { createHexExcerpt, getBlockText, splitIntoBlocks } from '@/utils/codeLines';

test('the blocks of a text cover it exactly', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', '\n', '🎉', 'long line '),
    maxLength: 400,
    size: 'max',
  });

  fc.assert(
    fc.property(text, fc.integer({ min: 1, max: 50 }), (value, columnCount) => {
      const blocks = splitIntoBlocks(value, 'text', columnCount);
      expect(blocks.map(({ start, end }) => value.slice(start, end)).join('')).toBe(value);
    }),
    { seed: 1 },
  );
});

test('a long line is split at a multiple of the column count', () => {
  expect(splitIntoBlocks('a'.repeat(1000), 'text', 40)[0]).toEqual({ start: 0, end: 640 });
});

test('a hex view has offset, bytes and ASCII, aligned on a short last line', () => {
  expect(createHexExcerpt(Buffer.from('Legible\n!').toString('hex'), 3).text).toBe(
    '00000 4c656769 626c650a Legible.\n00008 21                !',
  );
});

test('a later block of a hex view continues the offsets', () => {
  const hex = '00'.repeat(200);

  expect(getBlockText(hex, 'bytes', splitIntoBlocks(hex, 'bytes', 40)[1])).toMatch(/^00080 /);
});

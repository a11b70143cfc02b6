import { PNG } from 'pngjs';
import { decodePng } from '@/imaging/decodePng';

test('reads a PNG without an alpha channel', () => {
  const data = Buffer.from([0x20, 0x20, 0x20, 0xff, 0xe0, 0xe0, 0xe0, 0xff]);
  const pngBytes = PNG.sync.write({ width: 2, height: 1, data }, { colorType: 2 });

  expect([...decodePng(new Uint8Array(pngBytes)).pixels]).toEqual([0x20, 0xe0]);
});

test('reads the 16-bit PNG that iOS can write for a wide-color photo', () => {
  const samples = Uint16Array.of(0x2010, 0x2010, 0x2010, 0xffff, 0xe0ff, 0xe0ff, 0xe0ff, 0xffff);
  const pngBytes = PNG.sync.write(
    { width: 2, height: 1, data: Buffer.from(samples.buffer) },
    { bitDepth: 16 },
  );

  expect([...decodePng(new Uint8Array(pngBytes)).pixels]).toEqual([0x20, 0xe0]);
});

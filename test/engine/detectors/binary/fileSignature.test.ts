import { convertHexToBase64 } from '@/test/engine/support/decodedOutput';
import { findCard, getKindChain } from '@/test/engine/support/inspect';

const PNG_HEADER = '89504e470d0a1a0a0000000d49484452';

test.each([
  ['ZIP archive', '504b03041400000008000000'],
  ['ELF executable', '7f454c460201010000000000'],
  ['Windows executable (PE)', '4d5a90000300000004000000'],
  ['Java class', 'cafebabe00000041001d0a00'],
  ['Mach-O executable', 'cafebabe0000000201000007'],
  ['Java serialised object', 'aced0005737200116a617661'],
  ['PDF document', '255044462d312e370a312030206f626a'],
])('identifies a %s', (name, hex) => {
  expect(findCard(convertHexToBase64(hex), 'file-signature').headline).toBe(name);
});

test.each([
  ['PNG', `${PNG_HEADER}0000000300000002`],
  ['GIF', '4749463839610300020000'],
  ['JPEG', 'ffd8ffe000040000ffc0000b08000200030100'],
  ['lossy WebP', '52494646000000005745425056503820000000000000009d012a03000200'],
  ['lossless WebP', '5249464600000000574542505650384c000000002f02400000'],
  ['extended WebP', '524946460000000057454250565038580a00000000000000020000010000'],
])('reads the dimensions of a %s image', (_format, hex) => {
  expect(findCard(convertHexToBase64(hex), 'file-signature').details).toEqual(['3 × 2 pixels']);
});

test('previews an image', () => {
  expect(findCard(`${PNG_HEADER}0000000300000002`, 'file-signature').preview).toMatchObject({
    type: 'image',
    mediaType: 'image/png',
  });
});

test('does not preview an image that would exhaust memory', () => {
  expect(findCard(`${PNG_HEADER}0000ffff0000ffff`, 'file-signature').preview).toBeNull();
});

test('identifies an image with a truncated header', () => {
  expect(findCard('89 50 4e 47 0d 0a 1a 0a', 'file-signature').summary).toBe('PNG image · 8 bytes');
});

test('does not accept two matching bytes as a signature', () => {
  expect(getKindChain('42 4d ff ee dd cc bb aa 99 88')).toEqual(['hex']);
});

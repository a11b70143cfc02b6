import { createImageSource, drawPhoto } from '@/dev/samplePhoto';
import { findCodes } from '@/imaging';
import { encodeModules } from './encodeModules';

const URL_TEXT = 'https://example.com/a?b=1';
const EAN_13 = '4006381333931';
const MARGIN_MODULES = 12;

function createLabel(symbology: string, text: string, placement) {
  return { modules: encodeModules(symbology, text), centerX: 240, centerY: 180, ...placement };
}

function scanPhoto(labels, options = {}) {
  return findCodes(
    createImageSource(drawPhoto({ width: 480, height: 360, background: 'white', labels, ...options })),
  );
}

/** Scans a photo that is only slightly larger than the code, because the time grows with the pixel count. */
function scanCloseUp(symbology: string, text: string, encoderOptions = {}) {
  const modules = encodeModules(symbology, text, encoderOptions);
  const moduleSize = 3;
  const width = (modules[0].length + 2 * MARGIN_MODULES) * moduleSize;
  const height = (modules.length + 2 * MARGIN_MODULES) * moduleSize;
  return scanPhoto([{ modules, centerX: width / 2, centerY: height / 2, moduleSize }], { width, height });
}

describe('symbologies', () => {
  test.each([
    ['qrcode', URL_TEXT],
    ['datamatrix', 'Serial 0042'],
    ['datamatrixrectangular', 'AB123456'],
    ['azteccode', 'Ticket 42'],
    ['pdf417', 'M1DOE/JANE 1234567890123456'],
    ['ean13', EAN_13],
    ['ean8', '96385074'],
    ['upca', '036000291452'],
    ['code128', 'Pkg-42/a'],
    ['code39', 'AB-123'],
    ['interleaved2of5', '15400141288763'],
  ])('reads %s', async (symbology, text) => {
    expect(await scanCloseUp(symbology, text)).toEqual([text]);
  });

  test('reads code93', async () => {
    expect(await scanCloseUp('code93', 'AB-123', { includecheck: true })).toEqual(['AB-123']);
  });

  test.each([
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('reads UPC-E %s as the UPC-A number %s', async (upcE, upcA) => {
    expect(await scanCloseUp('upce', upcE)).toEqual([upcA]);
  });

  test('keeps the field separator in GS1-128', async () => {
    expect(await scanCloseUp('gs1-128', '(10)AB1(21)7')).toEqual([']C110AB1\x1d217']);
  });
});

describe('text encodings', () => {
  test.each(['qrcode', 'datamatrix', 'azteccode', 'pdf417'])('reads UTF-8 in %s', async (symbology) => {
    expect(await scanCloseUp(symbology, 'Grüße 東京')).toEqual(['Grüße 東京']);
  });

  test('reads Shift JIS in a QR code', async () => {
    const shiftJisBytes = Buffer.from('51522083828366838b', 'hex').toString('latin1');

    expect(await scanCloseUp('qrcode', shiftJisBytes, { binarytext: true })).toEqual(['QR モデル']);
  });

  test('reads Latin-1 in a QR code', async () => {
    expect(await scanCloseUp('qrcode', 'café', { binarytext: true })).toEqual(['café']);
  });
});

describe.each([
  ['qrcode', URL_TEXT, 4],
  ['datamatrix', 'Serial 0042', 5],
  ['azteccode', 'Ticket 42', 5],
  ['pdf417', 'Boarding 42', 2],
  ['ean13', EAN_13, 2],
  ['upce', '04252614', 2.5],
  ['code128', 'Pkg-42', 2],
])('an off-center %s', (symbology, text, moduleSize) => {
  const expectedText = symbology === 'upce' ? '042100005264' : text;
  const placement = { centerX: 330, centerY: 140, moduleSize };

  test.each([90, 205])('is read on a textured background when rotated by %i degrees', async (degrees) => {
    const label = createLabel(symbology, text, { ...placement, degrees });

    expect(await scanPhoto([label], { background: 'textured' })).toEqual([expectedText]);
  });

  test('is read when inverted', async () => {
    const label = createLabel(symbology, text, { ...placement, ink: 235, paper: 15 });

    expect(await scanPhoto([label])).toEqual([expectedText]);
  });
});

test.each([
  ['black', 0],
  ['white', 255],
])('reads a %s code on a transparent background', async (_color, ink) => {
  const label = createLabel('qrcode', URL_TEXT, { moduleSize: 6, ink, paper: null });

  expect(await scanPhoto([label], { background: 'transparent' })).toEqual([URL_TEXT]);
});

test.each([
  ['datamatrix', 'Serial 0042', 10],
  ['ean13', EAN_13, 3],
])('reads %s in an image that has no quiet zone', async (symbology, text, moduleSize) => {
  const modules = encodeModules(symbology, text);
  const [width, height] = [modules[0].length * moduleSize, modules.length * moduleSize];

  expect(
    await scanPhoto([{ modules, centerX: width / 2, centerY: height / 2, moduleSize }], { width, height }),
  ).toEqual([text]);
});

test('reads a small code in a large image', async () => {
  const label = createLabel('ean13', EAN_13, { centerX: 1500, centerY: 400, moduleSize: 2.5, degrees: 10 });

  expect(await scanPhoto([label], { width: 2000, height: 1500 })).toEqual([EAN_13]);
});

test('lists several codes from top to bottom', async () => {
  const labels = [
    createLabel('ean13', EAN_13, { centerY: 290, moduleSize: 2 }),
    createLabel('qrcode', 'second', { centerX: 350, centerY: 130, moduleSize: 4 }),
    createLabel('qrcode', 'first', { centerX: 120, centerY: 90, moduleSize: 4 }),
  ];

  expect(await scanPhoto(labels)).toEqual(['first', 'second', EAN_13]);
});

test.each(['white', 'textured', 'transparent'])(
  'finds nothing in a %s image without a code',
  async (background) => {
    expect(await scanPhoto([], { background })).toEqual([]);
  },
);

test('finds nothing in an image of one pixel', async () => {
  expect(await scanPhoto([], { width: 1, height: 1 })).toEqual([]);
});

import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('names the format and issuer of a valid GTIN', () => {
  const [card] = inspectInput('4006381333931');

  expect(card.summary).toBe('Valid checksum · EAN-13 · issued by GS1 Germany');
});

test('previews the barcode', () => {
  const card = findCard('4006381333931', 'gtin');

  expect(card.preview).toEqual({ type: 'barcode', symbology: 'ean13', digits: '4006381333931' });
});

test.each([
  ['73513537', 'EAN-8 · issued by GS1 Sweden'],
  ['036000291452', 'UPC-A · issued by GS1 US'],
  ['15012345678907', 'GTIN-14 · issued by GS1 UK'],
  ['2001234567893', 'EAN-13 · in-store number'],
])('reads %s as %s', (input, description) => {
  expect(findCard(input, 'gtin').summary).toBe(`Valid checksum · ${description}`);
});

test.each([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('expands the UPC-E %s to %s', (input, expected) => {
  expect(getFieldValues(findCard(input, 'gtin'))['As UPC-A']).toBe(expected);
});

test.each(['4 006381 333931', 'EAN-13: 4006381333931', ']E04006381333931'])(
  'reads the printed form %s',
  (input) => {
    expect(getFieldValues(findCard(input, 'gtin')).Number).toBe('4006381333931');
  },
);

test('names the expected check digit', () => {
  const [card] = inspectInput('036000291453');

  expect(card.summary).toBe('Invalid checksum · UPC-A · last digit should be 2');
});

test('draws no barcode for an invalid GTIN', () => {
  const card = findCard('036000291453', 'gtin');

  expect(card.preview).toEqual(null);
});

test('omits an invalid GTIN inside a container', () => {
  const [card] = inspectInput('{"id":"036000291453"}');

  expect(card.children).toEqual([]);
});

test.each(['40063813339', '73-51-3537', '00000000', '2020-2024'])('does not read %s as a GTIN', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('gtin');
});

import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test('verifies the EIP-55 checksum', () => {
  const card = findCard('0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed', 'ethereum-address');

  expect(card.verdict?.message).toEqual('Valid checksum');
});

test('marks a letter in the wrong case', () => {
  const card = findCard('0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAeD', 'ethereum-address');

  expect(card.verdict?.message).toEqual('Invalid checksum');
});

test('offers no corrected form of a mistyped address', () => {
  const card = findCard('0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAeD', 'ethereum-address');

  expect(getFieldValues(card)).not.toHaveProperty(['With checksum (EIP-55)']);
});

test('gives no verdict for an address in one case', () => {
  const card = findCard('0x5aaeb6053f3e94c9b9a09f33669435e7ef1beaed', 'ethereum-address');

  expect(card.verdict).toEqual(null);
});

test('adds the checksum to a lower-case address', () => {
  const card = findCard('0x5aaeb6053f3e94c9b9a09f33669435e7ef1beaed', 'ethereum-address');

  expect(getFieldValues(card)).toMatchObject({
    'With checksum (EIP-55)': '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed',
  });
});

test('reads the chain ID of a URI', () => {
  const card = findCard('ethereum:0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed@137', 'ethereum-address');

  expect(getFieldValues(card)).toMatchObject({ Network: 'Chain ID 137' });
});

test.each(['0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAe', '5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed'])(
  'does not read %s as an address',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('ethereum-address');
  },
);

test('reads the chain ID of a CAIP-10 account', () => {
  const card = findCard('eip155:10:0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed', 'ethereum-address');

  expect(getFieldValues(card)).toMatchObject({ Network: 'Chain ID 10' });
});

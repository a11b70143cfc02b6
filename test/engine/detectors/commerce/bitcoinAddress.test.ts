import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['1A1zP1eP5QGefi2DMPTfTL5SLmv7DivfNa', 'P2PKH · mainnet'],
  ['3J98t1WpEZ73CNmQviecrnyiWrnqRhWNLy', 'P2SH · mainnet'],
  ['mipcBbFg9gMiCh81Kj8tqqdgoZub1ZJRfn', 'P2PKH · testnet'],
  ['BC1QW508D6QEJXTDG4Y5R3ZARVARY0C5XW7KV8F3T4', 'P2WPKH · mainnet'],
  ['tb1qw508d6qejxtdg4y5r3zarvary0c5xw7kxpjzsx', 'P2WPKH · testnet'],
  ['bc1p0xlxvlhemja6c4dqv22uapctqupfhlxm9h8z3k2e72q4k9hcz7vqzk5jj0', 'P2TR (Taproot) · mainnet'],
])('reads %s as %s', (input, description) => {
  expect(findCard(input, 'bitcoin-address').summary).toBe(`Valid checksum · ${description}`);
});

test('shows the witness program', () => {
  const card = findCard('bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4', 'bitcoin-address');

  expect(getFieldValues(card)).toMatchObject({
    'Witness program': '751e76e8199196d454941c45d1b3a323f1433bd6',
  });
});

test('shows the parameters of a payment URI', () => {
  const card = findCard(
    'bitcoin:1A1zP1eP5QGefi2DMPTfTL5SLmv7DivfNa?amount=0.5&label=Jo%20B',
    'bitcoin-address',
  );

  expect(getFieldValues(card)).toMatchObject({ amount: '0.5', label: 'Jo B' });
});

test('marks a mistyped legacy address', () => {
  const card = findCard('1A1zP1eP5QGefi2DMPTfTL5SLmv7DivfNb', 'bitcoin-address');

  expect(card.verdict?.message).toEqual('Invalid checksum');
});

test('rejects a Bech32m checksum on witness version 0', () => {
  const card = findCard('bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kemeawh', 'bitcoin-address');

  expect(card.verdict?.message).toEqual('Invalid checksum');
});

test.each(['mississippiRiverAndDeepRegionsEast', '1a2b3c4d5e6f7a8b9c1d2e3f4a5b6c7d'])(
  'does not read %s as an address',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('bitcoin-address');
  },
);

import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('summarizes a network without its password', () => {
  const [card] = inspectInput('WIFI:T:WPA;S:Office;P:correct-horse;H:true;;');

  expect(card.summary).toBe('Office · WPA/WPA2 · hidden');
});

test('resolves escapes instead of showing them', () => {
  const card = findCard('WIFI:S:A\\;B\\,C;T:WPA;P:x\\:y\\\\;;', 'wifi');

  expect(getFieldValues(card)).toMatchObject({ 'Network name': 'A;B,C', Password: 'x:y\\' });
});

test('lists the password as a secret in both spellings', () => {
  const card = findCard('WIFI:T:WPA;S:Office;P:pass\\;word;;', 'wifi');

  expect(card.secrets).toEqual(['pass;word', 'pass\\;word']);
});

test('removes the quotes around a name that looks like hex', () => {
  const card = findCard('WIFI:S:"ABCD";T:SAE;P:correct-horse;;', 'wifi');

  expect(getFieldValues(card)).toMatchObject({ 'Network name': 'ABCD' });
});

test('shows the settings of an enterprise network', () => {
  const card = findCard('WIFI:T:WPA2-EAP;S:Corp;E:PEAP;PH2:MSCHAPV2;I:jo;P:correct-horse;;', 'wifi');

  expect(getFieldValues(card)).toMatchObject({ 'EAP method': 'PEAP', Identity: 'jo' });
});

test('warns about an open network', () => {
  const card = findCard('WIFI:S:Cafe;T:nopass;;', 'wifi');

  expect(card.verdict?.message).toEqual('Not encrypted');
});

test('warns about WEP', () => {
  const card = findCard('WIFI:S:Cafe;T:WEP;P:0123456789;;', 'wifi');

  expect(card.verdict?.message).toEqual('Weak encryption');
});

test('reports a missing network name', () => {
  const card = findCard('WIFI:T:WPA;P:correct-horse;;', 'wifi');

  expect(card.verdict?.message).toEqual('No network name');
});

test('reports a truncated code instead of calling the network open', () => {
  const card = findCard('WIFI:S:Caf', 'wifi');

  expect(card.notices).toEqual([
    { severity: 'warning', message: 'The code may be cut off: it has no closing semicolon' },
  ]);
});

test('does not read a sentence as a Wi-Fi code', () => {
  expect(getTopLevelKinds('wifi: ask at the desk')).not.toContain('wifi');
});

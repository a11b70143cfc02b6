import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

const VECTOR = 'CVSS:3.1/AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:H/A:H';

test.each([
  [VECTOR, '9.8 Critical · Version 3.1'],
  ['CVSS:3.0/AV:N/AC:L/PR:L/UI:N/S:C/C:L/I:L/A:N', '6.4 Medium · Version 3.0'],
  ['CVSS:3.1/AV:N/AC:L/PR:N/UI:N/S:U/C:N/I:N/A:N', '0.0 None · Version 3.1'],
  ['CVSS:4.0/AV:N/AC:L/AT:N/PR:N/UI:N/VC:H/VI:H/VA:H/SC:N/SI:N/SA:N', '9.3 Critical · Version 4.0'],
  ['(AV:N/AC:L/Au:N/C:C/I:C/A:C)', '10.0 High · Version 2.0'],
])('scores %s', (input, summary) => {
  expect(inspectInput(input)).toMatchObject([{ kind: 'cvss', summary }]);
});

test('names each metric and value', () => {
  expect(getFieldValues(findCard(VECTOR, 'cvss'))).toMatchObject({
    'Attack vector (AV)': 'Network',
    'Scope (S)': 'Unchanged',
  });
});

test('rounds a temporal score up', () => {
  const card = findCard('CVSS:3.1/AV:P/AC:L/PR:H/UI:R/S:U/C:L/I:N/A:H/RC:U', 'cvss');

  expect(getFieldValues(card)).toMatchObject({ 'Base score': '4.5 Medium', 'Temporal score': '4.2 Medium' });
});

test('applies environmental metrics', () => {
  expect(getFieldValues(findCard(`${VECTOR}/MAV:L`, 'cvss'))['Environmental score']).toBe('8.4 High');
});

test('ignores metrics that are not defined', () => {
  expect(inspectInput(`${VECTOR}/E:X/MAV:X`)).toEqual(inspectInput(VECTOR));
});

test('accepts the metrics in any order', () => {
  expect(findCard('CVSS:3.1/A:H/I:H/C:H/S:U/UI:N/PR:N/AC:L/AV:N', 'cvss').headline).toBe('9.8 Critical');
});

test.each([
  [VECTOR.replace('/I:H/A:H', ''), 'Missing I, A'],
  [VECTOR.replace('AV:N', 'AV:Z'), 'Unknown metric AV:Z'],
  [`${VECTOR}/AV:L`, 'AV appears twice'],
])('names the fault in %s', (input, message) => {
  expect(findCard(input, 'cvss').verdict).toEqual({ severity: 'error', message });
});

test.each(['CVSS:3.1', 'EN:US/FR:CA/DE:CH'])('does not read %s as a vector', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('cvss');
});

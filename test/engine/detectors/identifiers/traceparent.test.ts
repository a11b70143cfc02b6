import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test('splits a traceparent into its IDs', () => {
  const card = findCard('00-4bf92f3577b34da6a3ce929d0e0e4736-00f067aa0ba902b7-01', 'traceparent');

  expect(getFieldValues(card)).toMatchObject({
    'Trace ID': '4bf92f3577b34da6a3ce929d0e0e4736',
    'Parent span ID': '00f067aa0ba902b7',
  });
});

test('reads the sampled flag from the lowest bit', () => {
  const card = findCard('00-4bf92f3577b34da6a3ce929d0e0e4736-00f067aa0ba902b7-02', 'traceparent');

  expect(card.headline).toEqual('Not sampled');
});

test('accepts the header name', () => {
  expect(getTopLevelKinds('traceparent: 00-4bf92f3577b34da6a3ce929d0e0e4736-00f067aa0ba902b7-01')).toEqual([
    'traceparent',
  ]);
});

test('rejects a trace ID of zeros', () => {
  const card = findCard('00-00000000000000000000000000000000-00f067aa0ba902b7-01', 'traceparent');

  expect(card.verdict?.message).toEqual('Trace ID is all zeros');
});

test('rejects version ff', () => {
  const card = findCard('ff-4bf92f3577b34da6a3ce929d0e0e4736-00f067aa0ba902b7-01', 'traceparent');

  expect(card.verdict?.message).toEqual('Invalid version');
});

test.each([
  '00-4bf92f3577b34da6a3ce929d0e0e4736-00f067aa0ba902b7',
  '00-4f92f3577b34da6a3ce929d0e0e4736-00f067aa0ba902b7-01',
])('does not read %s as a traceparent', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('traceparent');
});

test('accepts the extra fields of a later version', () => {
  const card = findCard('01-4bf92f3577b34da6a3ce929d0e0e4736-00f067aa0ba902b7-01-extra', 'traceparent');

  expect(getFieldValues(card)).toMatchObject({ Version: '01' });
});

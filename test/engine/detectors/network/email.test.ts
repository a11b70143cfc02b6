import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('splits an address into its parts', () => {
  expect(getFieldValues(findCard('Pat Lee <pat+news@example.com>', 'email'))).toMatchObject({
    Name: 'Pat Lee',
    'Local part': 'pat+news',
    Tag: 'news',
    Domain: 'example.com',
  });
});

test('gives the domain its own card', () => {
  expect(getTopLevelKinds('pat@example.com')).toEqual(['email', 'domain']);
});

test.each([
  "o'brien@example.ie",
  'josé@bücher.example',
  '"pat lee"@example.com',
  'pat@[192.0.2.1]',
  'root@localhost',
])('accepts %s', (input) => {
  expect(inspectInput(input)[0]).toMatchObject({ kind: 'email', headline: input });
});

test('warns when the display name is another address', () => {
  expect(findCard('"help@example.com" <pat@example.net>', 'email').notices[0].message).toBe(
    'The name shows another address, but mail goes to pat@example.net',
  );
});

test.each(['@pat', 'icon@2x.png', 'react@19.2.3', 'a..b@example.com', 'to=pat@example.com'])(
  'does not rank %s as an address',
  (input) => {
    expect(getTopLevelKinds(input)[0]).not.toBe('email');
  },
);

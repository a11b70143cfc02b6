import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

function createHeaderValue(credentials) {
  return `Basic ${Buffer.from(credentials).toString('base64')}`;
}

test('splits the credentials at the first colon', () => {
  const card = findCard(createHeaderValue('jörg:open:sesame'), 'basic-auth');

  expect(getFieldValues(card)).toEqual({ User: 'jörg', Password: 'open:sesame' });
});

test('keeps the password out of the summary', () => {
  expect(findCard(createHeaderValue('ada:sesame'), 'basic-auth').summary).toBe(
    'ada · User name and password',
  );
});

test('marks the password and the encoded credentials as secrets', () => {
  expect(findCard(createHeaderValue('ada:sesame'), 'basic-auth').secrets).toEqual([
    'sesame',
    'YWRhOnNlc2FtZQ==',
  ]);
});

test('masks a key that stands in place of the user name', () => {
  expect(findCard(createHeaderValue('k3y-0001:'), 'basic-auth').summary).toBe('•••••••• · Key as user name');
});

test.each(['Authorization: ', 'proxy-authorization:'])(
  'reads a header line that starts with "%s"',
  (prefix) => {
    expect(getTopLevelKinds(prefix + createHeaderValue('ada:sesame'))).toEqual(['basic-auth']);
  },
);

test.each(['Basic training', createHeaderValue('no separator')])(
  'does not read %s as credentials',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('basic-auth');
  },
);

test('reads credentials in Latin-1', () => {
  const token = Buffer.from('jörg:secret', 'latin1').toString('base64');

  expect(findCard(`Basic ${token}`, 'basic-auth').headline).toBe('jörg');
});

import { createMember, isSecretName, selectMembers } from '@/engine/shared/members/members';

test.each([
  'password',
  'DB_PASS',
  'user.apiKey',
  'X-Api-Key',
  'client_secret',
  'Authorization',
  'API key',
  'SECRET_KEY_BASE',
  'SecretString',
  'DB_PASSWORD_PROD',
  'user.client-key-data',
  'JSESSIONID',
])('treats %s as a secret name', (name) => {
  expect(isSecretName(name)).toBe(true);
});

test.each(['bypass', 'token_type', 'nextPageToken', 'secretName', 'public_key'])(
  'does not treat %s as a secret name',
  (name) => {
    expect(isSecretName(name)).toBe(false);
  },
);

test.each(['', '${DB_PASSWORD}', '{{ .Values.password }}', '********', '[REDACTED]', 'false'])(
  'does not mark the placeholder "%s" as a secret',
  (value) => {
    expect(createMember('password', value).isSecret).toBe(false);
  },
);

test('drops words and small numbers', () => {
  const members = ['Active', 'in progress', '42', '8.8.8.8'].map((value) => createMember('a', value));

  expect(selectMembers(members).map(({ value }) => value)).toEqual(['8.8.8.8']);
});

test('drops an AWS account ID, which could pass for a barcode', () => {
  expect(selectMembers([createMember('userIdentity.accountId', '123456789012')])).toEqual([]);
});

test('puts secrets and then URLs first when members exceed the budget', () => {
  const fillers = Array.from({ length: 500 }, (_, index) => createMember('id', `item-${index}`));
  const members = [...fillers, createMember('link', 'https://example.com'), createMember('password', 'abcd')];

  const [first, second] = selectMembers(members);

  expect([first.origin, second.origin]).toEqual(['password', 'link']);
});

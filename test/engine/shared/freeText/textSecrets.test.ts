import { inspectInput } from '@/test/engine/support/inspect';

const PASSWORD = 'tulip-2027';

function listSecrets(text) {
  return inspectInput(text).flatMap((card) => card.secrets);
}

test.each([
  `password: ${PASSWORD}`,
  `+DB_PASSWORD=${PASSWORD}`,
  `<?php $password = '${PASSWORD}';`,
  `run with $env:API_TOKEN="${PASSWORD}" first`,
  `'password' => '${PASSWORD}',`,
  `token := "${PASSWORD}"`,
  `db {\n  password    = "${PASSWORD}"\n}`,
  `//registry.example.com/:_authToken=${PASSWORD}`,
  `FROM node\nENV API_SECRET ${PASSWORD}`,
  `sent <password>${PASSWORD}</password> twice`,
  `sent password=${PASSWORD}&user=ann twice`,
])('finds the labeled secret in %j', (text) => {
  expect(listSecrets(text)).toEqual([PASSWORD]);
});

test.each([
  `CREATE USER app WITH PASSWORD '${PASSWORD}';`,
  `ALTER USER app IDENTIFIED BY '${PASSWORD}';`,
  `The password is ${PASSWORD}.`,
  `machine example.com login ann password ${PASSWORD}`,
  `mysql -u root -p${PASSWORD} app`,
  `sshpass -p ${PASSWORD} ssh host`,
  `docker login -u ann -p ${PASSWORD}`,
  `redis-cli -a ${PASSWORD} ping`,
  `openssl pkcs12 -passin pass:${PASSWORD}`,
  `501  curl -u ann:${PASSWORD} localhost`,
])('finds the unlabeled password in %j', (text) => {
  expect(listSecrets(text)).toEqual([PASSWORD]);
});

test('keeps the punctuation inside a password', () => {
  expect(listSecrets('login failed, password: a&b;c<d>9 rejected')).toEqual(['a&b;c<d>9']);
});

test('finds a passphrase on a line of its own', () => {
  expect(listSecrets('User: ann\nPassword: correct horse')).toEqual(['correct horse']);
});

test('leaves the scheme out of an Authorization secret', () => {
  expect(listSecrets('sent Authorization: Token abc123def456 twice')).toEqual(['abc123def456']);
});

test.each([
  'password: required',
  'Password: must be 8 characters',
  'Password reset requested',
  'mysql -u root -p app',
  'mysql is up; ssh -p2222 host',
  'sshpass -p $PASSWORD ssh host',
  'items.map(token => token.text)',
])('finds no secret in %j', (text) => {
  expect(listSecrets(text)).toEqual([]);
});

import { createHash, generateKeyPairSync, randomBytes } from 'node:crypto';
import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';
import { decodePem, encodePem, LEAF_CERTIFICATE, OPENPGP_KEY, SSH_ED25519_KEY } from './fixtures';

const KIND = 'private-key';
const SSH_PUBLIC_BLOB = Buffer.from(SSH_ED25519_KEY.line.split(' ')[1], 'base64');
const rsaPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
const ecPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const rsaPem = rsaPair.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString().trim();

function encodeSshString(content) {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(content.length);
  return Buffer.concat([length, Buffer.from(content)]);
}

function createOpenSshKey(cipher) {
  const parts = [
    Buffer.from('openssh-key-v1\0'),
    ...[cipher, cipher === 'none' ? 'none' : 'bcrypt', ''].map(encodeSshString),
    Buffer.of(0, 0, 0, 1),
    ...[SSH_PUBLIC_BLOB, randomBytes(144)].map(encodeSshString),
  ];
  return encodePem('OPENSSH PRIVATE KEY', Buffer.concat(parts));
}

const DUMP_HEX_LINE = randomBytes(15).toString('hex').replace(/../g, '$&:');
const TEXT_DUMP = `Private-Key: (2048 bit, 2 primes)
modulus:
    00:c1:5e:7a:90:11:4b:d3:08:6f:22:ae:35:71:9c:
publicExponent: 65537 (0x10001)
privateExponent:
    ${DUMP_HEX_LINE}
    4d:01`;

test('summarizes the algorithm and encryption', () => {
  expect(inspectInput(rsaPem)).toMatchObject([{ kind: KIND, summary: 'RSA 2048-bit · Not encrypted' }]);
});

test('warns that the key is a secret', () => {
  expect(findCard(rsaPem, KIND).notices).toEqual([
    { severity: 'warning', message: 'This is a secret. Replace it if it has been shared.' },
  ]);
});

test('holds the key only in a secret field', () => {
  const keyFields = findCard(rsaPem, KIND).fields.filter(({ value }) =>
    value.includes(rsaPem.split('\n')[10]),
  );

  expect(keyFields).toMatchObject([{ value: rsaPem, isSecret: true }]);
});

test('marks each line as a secret, so that an escaped copy in a parent is masked', () => {
  const [card] = inspectInput(JSON.stringify({ pem: rsaPem }));

  expect(card.secrets).toEqual(expect.arrayContaining(rsaPem.split('\n').slice(1, -2)));
});

test.each([
  ['RSA', 'pkcs8', rsaPair],
  ['RSA', 'pkcs1', rsaPair],
  ['EC', 'pkcs8', ecPair],
  ['EC', 'sec1', ecPair],
])('derives the public key digest of an %s key in %s form', (_algorithm, type, { privateKey, publicKey }) => {
  const expectedDigest = createHash('sha256')
    .update(publicKey.export({ type: 'spki', format: 'der' }))
    .digest('hex');

  const card = findCard(privateKey.export({ type, format: 'pem' }), KIND);

  expect(getFieldValues(card)['Public key SHA-256']).toBe(expectedDigest);
});

test.each(['pkcs8', 'pkcs1'])('names the cipher of an encrypted %s key', (type) => {
  const pem = rsaPair.privateKey.export({ type, format: 'pem', cipher: 'aes-256-cbc', passphrase: 'test' });

  expect(getFieldValues(findCard(pem, KIND)).Encryption).toBe('AES-256-CBC');
});

test('reads a key without PEM boundaries', () => {
  const { privateKey } = generateKeyPairSync('ed25519');
  const input = privateKey.export({ type: 'pkcs8', format: 'der' }).toString('base64');

  expect(findCard(input, KIND)).toMatchObject({
    headline: 'Ed25519',
    secrets: expect.arrayContaining([input]),
  });
});

test('fingerprints an OpenSSH key as ssh-keygen does', () => {
  expect(getFieldValues(findCard(createOpenSshKey('none'), KIND)).Fingerprint).toBe(
    SSH_ED25519_KEY.fingerprint,
  );
});

test('reads the algorithm of an encrypted OpenSSH key', () => {
  expect(findCard(createOpenSshKey('aes256-ctr'), KIND).summary).toBe('Ed25519 · Encrypted');
});

test('reads a PuTTY key', () => {
  const input = [
    'PuTTY-User-Key-File-3: ssh-ed25519',
    'Encryption: none',
    'Comment: laptop',
    'Public-Lines: 2',
    ...SSH_PUBLIC_BLOB.toString('base64').match(/.{1,64}/g),
    'Private-Lines: 1',
    encodeSshString(randomBytes(32)).toString('base64'),
    `Private-MAC: ${randomBytes(32).toString('hex')}`,
  ].join('\n');

  expect(getFieldValues(findCard(input, KIND))).toMatchObject({
    Fingerprint: SSH_ED25519_KEY.fingerprint,
    Encryption: 'None',
  });
});

test('reads an OpenPGP key that has a passphrase', () => {
  const publicPacket = decodePem(OPENPGP_KEY.block);
  const encryptedMarker = Buffer.of(254);
  const body = Buffer.concat([
    publicPacket.subarray(2, 2 + publicPacket[1]),
    encryptedMarker,
    randomBytes(80),
  ]);
  const input = encodePem('PGP PRIVATE KEY BLOCK', Buffer.concat([Buffer.of(0xc5, body.length), body]));

  expect(getFieldValues(findCard(input, KIND))).toMatchObject({
    Fingerprint: OPENPGP_KEY.fingerprint,
    Encryption: 'Passphrase',
  });
});

test('shows the key first in a bundle with a certificate', () => {
  expect(getTopLevelKinds(`${LEAF_CERTIFICATE}\n${rsaPem}`)).toEqual([KIND, 'x509-certificate']);
});

test('reports a truncated key', () => {
  expect(findCard(rsaPem.slice(0, 600), KIND).notices).toContainEqual({
    severity: 'error',
    message: 'Cut short: part of it is missing',
  });
});

test('treats an unreadable key as a secret', () => {
  const input = encodePem('PRIVATE KEY', 'these bytes are not DER');

  expect(findCard(input, KIND)).toMatchObject({
    headline: 'Unreadable key',
    secrets: expect.arrayContaining([input]),
  });
});

test('does not read a public key as a private key', () => {
  expect(getTopLevelKinds(rsaPair.publicKey.export({ type: 'pkcs1', format: 'pem' }))).toEqual([
    'public-key',
  ]);
});

test('reads the text form that OpenSSL prints', () => {
  expect(inspectInput(TEXT_DUMP)).toMatchObject([{ kind: KIND, summary: 'RSA 2048-bit · Not encrypted' }]);
});

test.each([
  ['alone', TEXT_DUMP],
  ['before a PEM block', `${TEXT_DUMP}\n${rsaPem}`],
  ['after a command', `$ openssl rsa -text -noout\n${TEXT_DUMP}`],
  ['inside JSON', JSON.stringify({ output: TEXT_DUMP })],
])('marks the numbers of the text form as secrets %s', (_context, input) => {
  expect(inspectInput(input)[0].secrets).toContain(DUMP_HEX_LINE);
});

test('keeps a key out of the card for the text around it', () => {
  const [, ...otherCards] = inspectInput(`Log in to 10.1.2.3 with:\n${rsaPem}\n${LEAF_CERTIFICATE}`);

  expect(JSON.stringify(otherCards)).not.toContain(rsaPem.split('\n')[10]);
});

test('marks a truncated key inside a log line as a secret', () => {
  const [card] = inspectInput(`10.1.2.3 sent ${rsaPem.slice(0, 600)}`);

  expect(card.secrets).toContain(rsaPem.split('\n')[2]);
});

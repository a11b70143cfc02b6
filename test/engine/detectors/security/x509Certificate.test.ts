import { X509Certificate } from 'node:crypto';
import { hasProblem } from '@/engine';
import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';
import {
  CERTIFICATE_REQUEST,
  decodePem,
  encodePem,
  LEAF_CERTIFICATE,
  OBSOLETE_CERTIFICATE,
  ROOT_CERTIFICATE,
} from './fixtures';

const KIND = 'x509-certificate';
const reference = new X509Certificate(LEAF_CERTIFICATE);

test('leads with the expiry, then the subject and issuer', () => {
  expect(inspectInput(LEAF_CERTIFICATE)).toMatchObject([
    { kind: KIND, summary: 'Expires in 2 months · shop.example.com · from Example Trust' },
  ]);
});

test('shows the subject and every alternative name', () => {
  expect(getFieldValues(findCard(LEAF_CERTIFICATE, KIND))).toMatchObject({
    Subject: 'C=DE, O=Müller GmbH, CN=shop.example.com',
    'Alternative names': 'shop.example.com\n*.cdn.example.net\n192.0.2.7\n2001:db8::1\na@example.com',
  });
});

test('agrees with OpenSSL on the fingerprint, serial number and expiry', () => {
  const values = getFieldValues(findCard(LEAF_CERTIFICATE, KIND));

  expect(values['SHA-256 fingerprint']).toBe(reference.fingerprint256);
  expect(values['Serial number'].replaceAll(':', '')).toBe(reference.serialNumber);
  expect(new Date(values.Expires)).toEqual(new Date(reference.validTo));
});

test('explains the extensions', () => {
  expect(getFieldValues(findCard(LEAF_CERTIFICATE, KIND))).toMatchObject({
    Purpose: 'TLS server, TLS client',
    'OCSP responder': 'http://ocsp.example.com',
    'Revocation list': 'http://crl.example.com/root.crl',
  });
});

test('identifies a self-signed authority', () => {
  expect(findCard(ROOT_CERTIFICATE, KIND).details).toEqual(['self-signed CA']);
});

test('reads an expiry after 2049, which is a GeneralizedTime', () => {
  expect(getFieldValues(findCard(ROOT_CERTIFICATE, KIND)).Expires).toMatch(/^2059-/);
});

test('reports expiry, a weak key and a weak signature', () => {
  expect(findCard(OBSOLETE_CERTIFICATE, KIND).notices.map(({ message }) => message)).toEqual([
    'Expired 3 days ago',
    'Weak key: RSA needs at least 2048 bits',
    'Weak signature: ECDSA with SHA-1',
  ]);
});

test('gives each further certificate of a chain its own card', () => {
  const [card] = inspectInput(`${LEAF_CERTIFICATE}\n${ROOT_CERTIFICATE}`);

  expect(card.children).toMatchObject([{ origin: 'Certificate 2 of 2', headline: 'Example Root CA' }]);
});

test('shows a problem when only a later certificate has expired', () => {
  expect(hasProblem(findCard(`${LEAF_CERTIFICATE}\n${OBSOLETE_CERTIFICATE}`, KIND))).toBe(true);
});

test('says when a bundle has more certificates than it reads', () => {
  expect(findCard(`${ROOT_CERTIFICATE}\n`.repeat(200), KIND).notices).toContainEqual({
    severity: 'warning',
    message: 'Read the first 150 of 200',
  });
});

test.each([
  ['escaped line breaks', LEAF_CERTIFICATE.replaceAll('\n', '\\r\\n')],
  ['spaces for line breaks', LEAF_CERTIFICATE.replaceAll('\n', ' ')],
  ['indentation', LEAF_CERTIFICATE.replaceAll('\n', '\n    ')],
  ['string concatenation', `"${LEAF_CERTIFICATE.replaceAll('\n', '\\n" +\n  "')}"`],
  ['the text of OpenSSL around it', `subject=CN = shop.example.com\n${LEAF_CERTIFICATE}\n---\nDONE`],
  ['no PEM boundaries', reference.raw.toString('base64')],
])('reads a certificate with %s', (_description, input) => {
  expect(findCard(input, KIND).fields).toEqual(findCard(LEAF_CERTIFICATE, KIND).fields);
});

test('leaves the top card to the JSON that holds a certificate', () => {
  expect(inspectInput(JSON.stringify({ certificate: LEAF_CERTIFICATE }))).toMatchObject([
    { kind: 'json', children: [{ kind: KIND }] },
  ]);
});

test('reads the start of a truncated certificate', () => {
  const card = findCard(`${LEAF_CERTIFICATE.slice(0, 420)}...`, KIND);

  expect(card.headline).toBe('shop.example.com');
  expect(card.notices).toContainEqual({ severity: 'error', message: 'Cut short: part of it is missing' });
});

test('shows no fingerprint for a truncated certificate', () => {
  expect(getFieldValues(findCard(LEAF_CERTIFICATE.slice(0, -60), KIND))).not.toHaveProperty(
    'SHA-256 fingerprint',
  );
});

test('reports a block that holds no certificate', () => {
  expect(findCard(encodePem('CERTIFICATE', 'not a certificate'), KIND).verdict?.message).toBe(
    'Cannot be read',
  );
});

test('does not read the DER of a request as a certificate', () => {
  const [card] = inspectInput(decodePem(CERTIFICATE_REQUEST).toString('base64'));

  expect(card.children.map(({ kind }) => kind)).toEqual(['certificate-request']);
});

test('does not read prose about a boundary as a certificate', () => {
  expect(getTopLevelKinds('The file starts with BEGIN CERTIFICATE')).toEqual(['plain-text']);
});

test('finds the values in the text around a certificate', () => {
  const input = `The host 10.1.2.3 sends this:\n${LEAF_CERTIFICATE}\nAsk pat@example.com about it.`;

  expect(inspectInput(input)).toMatchObject([
    { kind: 'x509-certificate' },
    { kind: 'embedded-values', children: [{ kind: 'ipv4' }, { kind: 'email' }] },
  ]);
});

test('ignores the comments of a bundle', () => {
  expect(inspectInput(`# From https://example.com/roots\n${LEAF_CERTIFICATE}`)).toHaveLength(1);
});

test('shows the key identifiers as OpenSSL does', () => {
  expect(getFieldValues(inspectInput(LEAF_CERTIFICATE)[0])).toMatchObject({
    'Subject key ID': '94:4D:5E:C1:27:6E:8A:C7:DA:8E:08:E3:8D:D0:5E:CD:6A:A5:91:81',
    'Authority key ID': 'A1:8F:6D:06:71:E8:53:2A:44:A2:20:7E:9A:34:E7:57:3B:2A:38:0A',
  });
});

test('names the limit for a block over 128 KB', () => {
  const input = `-----BEGIN CERTIFICATE-----\n${'A'.repeat(140_000)}\n-----END CERTIFICATE-----`;

  expect(inspectInput(input)[0].summary).toBe('Too large to read · The limit is 128 KB for each block');
});

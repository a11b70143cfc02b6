import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';
import { CERTIFICATE_REQUEST, encodePem, LEAF_CERTIFICATE } from './fixtures';

const KIND = 'certificate-request';

test('summarizes the subject and key', () => {
  expect(inspectInput(CERTIFICATE_REQUEST)).toMatchObject([
    { kind: KIND, summary: 'shop.example.com · RSA 2048-bit' },
  ]);
});

test('shows the requested alternative names', () => {
  expect(getFieldValues(findCard(CERTIFICATE_REQUEST, KIND))['Alternative names']).toContain(
    '*.cdn.example.net',
  );
});

test('has the public key digest of the certificate that was issued for it', () => {
  const certificateValues = getFieldValues(findCard(LEAF_CERTIFICATE, 'x509-certificate'));

  expect(getFieldValues(findCard(CERTIFICATE_REQUEST, KIND))).toHaveProperty(
    'Public key SHA-256',
    certificateValues['Public key SHA-256'],
  );
});

test('accepts the label that Windows and Java write', () => {
  const input = CERTIFICATE_REQUEST.replaceAll('CERTIFICATE', 'NEW CERTIFICATE');

  expect(inspectInput(input)).toEqual(inspectInput(CERTIFICATE_REQUEST));
});

test('reads the subject of a truncated request', () => {
  expect(findCard(CERTIFICATE_REQUEST.slice(0, 250), KIND)).toMatchObject({
    headline: 'shop.example.com',
    notices: [{ message: 'Cut short: part of it is missing' }],
  });
});

test('reports a block that holds no request', () => {
  expect(findCard(encodePem('CERTIFICATE REQUEST', 'text'), KIND).verdict?.message).toBe('Cannot be read');
});

test('does not read a certificate as a request', () => {
  expect(getTopLevelKinds(LEAF_CERTIFICATE)).not.toContain(KIND);
});

import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

const S3_URL =
  'https://bucket.s3.amazonaws.com/report.pdf?X-Amz-Algorithm=AWS4-HMAC-SHA256&X-Amz-Credential=EXAMPLEKEY%2F20270112%2Feu-west-1%2Fs3%2Faws4_request&X-Amz-Date=20270112T110000Z&X-Amz-Expires=3600&X-Amz-SignedHeaders=host';
const AZURE_QUERY = 'sv=2022-11-02&sr=c&sp=rwl&se=2027-01-20T00%3A00Z&sig=c2ln%2BbmF0dXJl%3D';
const AZURE_URL = `https://account.blob.core.windows.net/container?${AZURE_QUERY}`;

function createCloudFrontUrl(condition) {
  const policy = Buffer.from(
    JSON.stringify({ Statement: [{ Resource: 'https://example.com/*?~', Condition: condition }] }, null, 1),
  ).toString('base64');
  return `https://example.com/a.mp4?Policy=${policy.replaceAll('+', '-').replaceAll('=', '_').replaceAll('/', '~')}&Signature=abcd&Key-Pair-Id=K1`;
}

test('puts the expiry verdict first', () => {
  expect(inspectInput(`${S3_URL}&X-Amz-Signature=abcd`)[0].summary).toBe(
    'Expired 3 days ago · Amazon S3 · unverified',
  );
});

test('replaces the URL card and keeps the host card', () => {
  expect(getTopLevelKinds(AZURE_URL)).toEqual(['signed-url', 'domain']);
});

test.each([
  ['Amazon S3', 'https://example.com/k?AWSAccessKeyId=EXAMPLEKEY&Expires=1800403200&Signature=abcd'],
  ['Amazon CloudFront', 'https://example.com/k?Expires=1800403200&Signature=abcd&Key-Pair-Id=K1'],
  ['Amazon CloudFront', createCloudFrontUrl({ DateLessThan: { 'AWS:EpochTime': 1800403200 } })],
  [
    'Google Cloud Storage',
    'https://example.com/k?GoogleAccessId=a%40example.com&Expires=1800403200&Signature=abcd',
  ],
  [
    'Google Cloud Storage',
    'https://example.com/k?x-goog-signature=abcd&x-goog-date=20270113T000000Z&x-goog-expires=604800',
  ],
  ['Azure Storage', AZURE_URL],
  ['Azure Storage', `?${AZURE_QUERY}`],
  ['Azure Storage', 'https://example.com/c?sv=2022-11-02&se=2027-01-20&sig=abcd'],
])('reads the expiry that %s writes in %s', (provider, input) => {
  expect(getFieldValues(findCard(input, 'signed-url'))).toMatchObject({
    Provider: provider,
    Expires: '2027-01-20T00:00:00Z',
  });
});

test.each([
  `${AZURE_URL}&st=2027-01-16T00:00:00Z`,
  createCloudFrontUrl({ DateGreaterThan: { 'AWS:EpochTime': 1800403200 } }),
])('marks %s as not yet valid', (input) => {
  expect(findCard(input, 'signed-url').verdict?.message).toBe('Not yet valid');
});

test('expires with the delegation key if that expires first', () => {
  expect(findCard(`${AZURE_URL}&ske=2027-01-14T12:00:00Z`, 'signed-url').verdict?.message).toBe(
    'Expired 1 day ago',
  );
});

test('explains the permissions and scope of an Azure signature', () => {
  expect(getFieldValues(findCard(AZURE_URL, 'signed-url'))).toMatchObject({
    Allows: 'read, write, list',
    Scope: 'A whole container',
  });
});

test('marks both spellings of the signature as secret', () => {
  expect(findCard(AZURE_URL, 'signed-url').secrets).toEqual(['c2ln+bmF0dXJl=', 'c2ln%2BbmF0dXJl%3D']);
});

test('reports a link that lost its signature', () => {
  expect(findCard(S3_URL, 'signed-url').notices).toContainEqual({
    severity: 'error',
    message: 'The signature is missing, so the link may have been cut short',
  });
});

test('gives no verdict for an unreadable expiry', () => {
  expect(
    findCard('https://example.com/c?sv=2022-11-02&se=2027-02-31&sig=abcd', 'signed-url').verdict,
  ).toBeNull();
});

test.each(['https://example.com/?expires=1800403200', 'https://example.com/?sv=1&se=2'])(
  'reads %s as an ordinary URL',
  (input) => {
    expect(getTopLevelKinds(input)[0]).toBe('url');
  },
);

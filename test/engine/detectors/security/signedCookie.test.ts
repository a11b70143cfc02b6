import { deflateSync } from 'node:zlib';
import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

const KIND = 'signed-cookie';
const SESSION = '{"user":"ada"}';
const SHA1_SIGNATURE = Buffer.alloc(20, 'signature');
const SHA256_SIGNATURE = Buffer.alloc(32, 'signature');

function encodeCookieSegment(content, encoding = 'base64url') {
  return Buffer.from(content).toString(encoding);
}

function createFlaskCookie(payloadSegment, seconds = 1_799_755_200) {
  const timestamp = Buffer.alloc(4);
  timestamp.writeUInt32BE(seconds);
  return `${payloadSegment}.${encodeCookieSegment(timestamp)}.${encodeCookieSegment(SHA1_SIGNATURE)}`;
}

function createRailsCookie(message) {
  return `${encodeURIComponent(encodeCookieSegment(message, 'base64'))}--${SHA1_SIGNATURE.toString('hex')}`;
}

test('reads the time and payload of a Flask session', () => {
  expect(inspectInput(createFlaskCookie(encodeCookieSegment(SESSION)))).toMatchObject([
    { kind: KIND, summary: 'Flask · Signed 3 days ago · unverified', children: [{ kind: 'json' }] },
  ]);
});

test('inflates a compressed Flask session', () => {
  const card = findCard(createFlaskCookie(`.${encodeCookieSegment(deflateSync(SESSION))}`), KIND);

  expect(getFieldValues(card).Payload).toBe(SESSION);
});

test('counts the time of an old Flask session from 2011', () => {
  const card = findCard(createFlaskCookie(encodeCookieSegment(SESSION), 220_924_800), KIND);

  expect(getFieldValues(card).Signed).toBe('2018-01-01T00:00:00Z');
});

test('reads the Base62 time of a Django session', () => {
  const card = findCard(
    `${encodeCookieSegment(SESSION)}:1r31eq:${encodeCookieSegment(SHA256_SIGNATURE)}`,
    KIND,
  );

  expect(getFieldValues(card)).toMatchObject({
    Framework: 'Django',
    Payload: SESSION,
    Signed: '2023-11-14T22:13:20Z',
  });
});

test('leads with the expiry of a Rails cookie', () => {
  const input = createRailsCookie('{"_rails":{"message":"NDI=","exp":"2027-01-12T12:00:00.000Z"}}');

  expect(findCard(input, KIND).summary).toBe('Expired 3 days ago · Rails · unverified');
});

test('lists the text in a Ruby Marshal payload', () => {
  const card = findCard(createRailsCookie('\x04\x08{\x06:\x0cuser_idi\x06'), KIND);

  expect(getFieldValues(card)['Text in the payload']).toContain('user_id');
});

test('identifies an encrypted Rails session', () => {
  const parts = [70, 12, 16].map((size) =>
    encodeURIComponent(encodeCookieSegment(Buffer.alloc(size, 200), 'base64')),
  );

  expect(inspectInput(parts.join('--'))).toMatchObject([{ summary: 'Rails · Encrypted' }]);
});

test('reads a percent-encoded Express JSON cookie', () => {
  const input = encodeURIComponent(
    `s:j:${SESSION}.${encodeCookieSegment(SHA256_SIGNATURE, 'base64').slice(0, -1)}`,
  );

  expect(inspectInput(input)).toMatchObject([{ headline: 'Express', children: [{ kind: 'json' }] }]);
});

test.each([
  ['a payload that is not JSON', createFlaskCookie(encodeCookieSegment('123456789012345678'))],
  ['a name with a commit ID', `release--${SHA1_SIGNATURE.toString('hex')}`],
])('does not read %s as a signed cookie', (_description, input) => {
  expect(getTopLevelKinds(input)).not.toContain(KIND);
});

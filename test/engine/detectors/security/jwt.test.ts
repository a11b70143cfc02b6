import { deflateRawSync } from 'node:zlib';
import { findCard, getFieldValues, getTopLevelKinds, inspectInput, NOW } from '@/test/engine/support/inspect';

const NOW_SECONDS = NOW.getTime() / 1000;
const DAY_SECONDS = 86_400;
const SIGNATURE = Buffer.alloc(32, 'signature').toString('base64url');

function encodeSegment(content) {
  const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
  return Buffer.from(isRaw ? content : JSON.stringify(content)).toString('base64url');
}

function createToken(payload, header = { alg: 'HS256', typ: 'JWT' }, signature = SIGNATURE) {
  return `${encodeSegment(header)}.${encodeSegment(payload)}.${signature}`;
}

function getMessages(token) {
  return findCard(token, 'jwt').notices.map(({ message }) => message);
}

test('leads with the expiry of an expired token', () => {
  const [card] = inspectInput(createToken({ exp: NOW_SECONDS - 3 * DAY_SECONDS }));

  expect(card.summary).toBe('Expired 3 days ago · HS256 · unverified');
  expect(card.verdict?.severity).toBe('error');
});

test('says when a current token expires', () => {
  expect(getMessages(createToken({ exp: NOW_SECONDS + 7200 }))).toEqual(['Expires in 2 hours']);
});

test('marks a token whose nbf is in the future as not yet valid', () => {
  expect(getMessages(createToken({ nbf: NOW_SECONDS + 60 }))).toEqual(['Not yet valid']);
});

test('draws a timeline from iat to exp', () => {
  const card = findCard(createToken({ iat: NOW_SECONDS - 60, exp: NOW_SECONDS + 60 }), 'jwt');

  expect(card.preview).toMatchObject({
    start: { label: 'issued', time: NOW.getTime() - 60_000 },
    end: { label: 'expires', time: NOW.getTime() + 60_000 },
  });
});

test('names registered claims and header parameters', () => {
  const token = createToken({ sub: 'ada', exp: 1799755200, role: 'admin' }, { alg: 'RS256', kid: 'key-1' });

  expect(getFieldValues(findCard(token, 'jwt'))).toMatchObject({
    'Algorithm (alg)': 'RS256',
    'Key ID (kid)': 'key-1',
    'Subject (sub)': 'ada',
    'Expires (exp)': '2027-01-12T12:00:00Z',
    role: 'admin',
  });
});

test('shows the formatted payload as the content of the card', () => {
  const { fields } = findCard(createToken({ sub: 'ada' }), 'jwt');

  expect(fields.filter((field) => field.isContent)).toMatchObject([
    { label: 'Payload', value: '{\n  "sub": "ada"\n}', format: 'json' },
  ]);
});

test('keeps every digit of a 64-bit claim', () => {
  const card = findCard(createToken('{"account":9007199254740993}'), 'jwt');

  expect(getFieldValues(card).account).toBe('9007199254740993');
});

test('reads claims as UTF-8', () => {
  expect(getFieldValues(findCard(createToken({ name: 'Žofia 東京' }), 'jwt')).name).toBe('Žofia 東京');
});

test('inspects the values in claims', () => {
  const card = findCard(createToken({ payout: { iban: 'DE89370400440532013000' } }), 'jwt');

  expect(card.children).toMatchObject([{ kind: 'iban', origin: 'payout.iban' }]);
});

test('does not repeat time claims as child cards', () => {
  const token = createToken({ iat: NOW_SECONDS - 2, nbf: NOW_SECONDS - 1, exp: NOW_SECONDS + 1 });

  expect(findCard(token, 'jwt').children).toEqual([]);
});

test('does not mark the token as a secret', () => {
  expect(findCard(createToken({ sub: 'ada' }), 'jwt').secrets).toEqual([]);
});

test.each(['none', 'None'])('warns about alg: %s', (alg) => {
  expect(getMessages(createToken({ sub: 'ada' }, { alg }, ''))).toEqual([
    'Unsigned (alg: none): anyone can forge this token',
  ]);
});

test('reads an expiry that is a quoted number', () => {
  expect(getMessages(createToken({ exp: String(NOW_SECONDS - 60) }))).toEqual(['Expired 1 minute ago']);
});

test('warns about an expiry in milliseconds', () => {
  expect(getMessages(createToken({ exp: NOW.getTime() }))).toContain(
    'exp looks like milliseconds, but must be seconds',
  );
});

test.each(['"tomorrow"', 'null', '1e30'])('warns that the expiry %s is not a time', (exp) => {
  expect(getMessages(createToken(`{"exp":${exp}}`))).toEqual(['exp is not a Unix time']);
});

test('takes the last of two exp claims', () => {
  expect(getMessages(createToken(`{"exp":${NOW_SECONDS + 60},"exp":${NOW_SECONDS - 60}}`))).toEqual([
    'Expired 1 minute ago',
    'A claim appears twice. The last one counts.',
  ]);
});

test('reads the claims before the end of a truncated token', () => {
  const card = findCard(`${createToken({ sub: 'ada', scope: 'x'.repeat(60) }).slice(0, 82)}…`, 'jwt');

  expect(getFieldValues(card)['Subject (sub)']).toBe('ada');
  expect(card.notices[0].message).toContain('Cut short');
});

test('reads the expiry of a very long token', () => {
  const token = createToken({ groups: 'admin '.repeat(20_000), exp: NOW_SECONDS - 60 });

  expect(getMessages(token)).toEqual(['Expired 1 minute ago']);
});

test('reports a missing signature', () => {
  expect(getMessages(createToken({ sub: 'ada' }, undefined, ''))).toEqual(['The signature is missing']);
});

test('reports a truncated signature', () => {
  expect(getMessages(createToken({ sub: 'ada' }).slice(0, -10))).toEqual([
    'The signature is too short for HS256',
  ]);
});

test('reads padded segments', () => {
  const token = [{ alg: 'ES256K' }, { sub: 'ada' }, 'signature']
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64'))
    .join('.');

  expect(getFieldValues(findCard(token, 'jwt'))['Subject (sub)']).toBe('ada');
});

test('inflates a payload with zip: DEF', () => {
  const token = createToken(deflateRawSync('{"sub":"ada"}'), { alg: 'HS256', zip: 'DEF' });

  expect(getFieldValues(findCard(token, 'jwt'))['Subject (sub)']).toBe('ada');
});

test('decodes the disclosures of an SD-JWT', () => {
  const token = `${createToken({ sub: 'ada' })}~${encodeSegment(['salt', 'given_name', 'Ada'])}~`;

  expect(findCard(token, 'jwt').children).toMatchObject([
    { origin: 'disclosure 1', children: [{ kind: 'json' }] },
  ]);
});

test('shows a payload that is not JSON as text', () => {
  expect(getFieldValues(findCard(createToken('Signed note'), 'jwt'))['Decoded text']).toBe('Signed note');
});

test.each([
  ['a header without alg', createToken({ sub: 'ada' }, { typ: 'JWT' })],
  ['a header that is not JSON', createToken({ sub: 'ada' }, '{"alg":"HS256"')],
  ['dotted words', 'eyewitnesses.reports.archive'],
])('does not read %s as a JWT', (_description, input) => {
  expect(getTopLevelKinds(input)).not.toContain('jwt');
});

test.each([' ', '\n', '\t', '\r\n  '])('reads a header that starts with the white space %j', (whiteSpace) => {
  expect(findCard(createToken({}, `${whiteSpace}{"alg":"ES256"}`), 'jwt').headline).toBe('ES256');
});

test('gives no verdict for an expiry whose digits are truncated', () => {
  expect(findCard(createToken('{"sub":"ada","exp":17997'), 'jwt').verdict).toBeNull();
});

test('names the limit for a payload over 256 KB', () => {
  expect(getMessages(createToken({ data: 'a'.repeat(200_000) }))).toEqual([
    expect.stringContaining('256 KB'),
  ]);
});

import { getNoticeMessages, listChildren, UUID } from '@/test/engine/support/containers';
import { getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('puts the expiry of a Set-Cookie value first', () => {
  const [card] = inspectInput('theme=dark; Expires=Tue, 12 Jan 2027 12:00:00 GMT; Secure; HttpOnly');

  expect(card.summary).toBe('Expired 3 days ago · theme · Secure, HttpOnly');
});

test('lists the attributes', () => {
  const [card] = inspectInput(
    'Set-Cookie: theme=dark; Domain=example.com; Path=/app; SameSite=Lax; Max-Age=60',
  );

  expect(getFieldValues(card)).toMatchObject({
    Domain: 'example.com',
    Path: '/app',
    SameSite: 'Lax',
    'Max-Age': '60',
  });
});

test('lets Max-Age override Expires', () => {
  const [card] = inspectInput('theme=; Max-Age=0; Expires=Fri, 01 Jan 2100 00:00:00 GMT');

  expect(card.verdict?.message).toBe('Deletes the cookie');
});

test.each([
  ['id=1; SameSite=None', 'SameSite=None needs Secure'],
  ['__Secure-id=1; Path=/', '__Secure- needs Secure'],
  ['__Host-id=1; Secure; Path=/; Domain=example.com', '__Host- needs Secure, Path=/ and no Domain'],
])('says why browsers reject %s', (input, cause) => {
  expect(getNoticeMessages(inspectInput(input)[0])).toEqual([`Browsers reject this cookie: ${cause}`]);
});

test('names the cookies of a Cookie header', () => {
  expect(inspectInput('Cookie: theme=dark; lang=en')[0].summary).toBe('2 cookies · theme, lang');
});

test('decodes and inspects each value', () => {
  const [card] = inspectInput(`prefs=%7B%22a%22%3A1%7D; visitor="${UUID}"`);

  expect(listChildren(card)).toEqual([
    ['prefs', 'json'],
    ['visitor', 'uuid'],
  ]);
});

test('marks a session identifier as a secret', () => {
  expect(inspectInput('Cookie: PHPSESSID=abc123; lang=en')[0].secrets).toEqual(['abc123']);
});

test.each(['theme=dark', 'v=DMARC1; p=none', 'i=0; i<n; i++', 'Cookie: chocolate chip'])(
  'does not read %s as a cookie',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('cookie');
  },
);

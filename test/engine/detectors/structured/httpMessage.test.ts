import { EXPIRED_JWT, listChildren } from '@/test/engine/support/containers';
import {
  findCard,
  getFieldValues,
  getKindChain,
  getTopLevelKinds,
  inspectInput,
} from '@/test/engine/support/inspect';

test.each([
  ['GET /users?page=2 HTTP/1.1\r\nHost: example.com\r\n\r\n', 'GET /users · example.com'],
  ['HTTP/1.1 404 Not Found\nContent-Type: text/html; charset=utf-8', '404 Not Found · text/html'],
  ['HTTP/2 200 \nserver: nginx', '200'],
  ['DELETE /users/7\nAccept: */*', 'DELETE /users/7'],
  ['Cache-Control: no-store\nServer: nginx', '2 headers'],
  ['* Connected to example.com\n> GET / HTTP/2\n> Host: example.com\n>', 'GET / · example.com'],
])('summarizes %j', (input, summary) => {
  expect(findCard(input, 'http-message').summary).toBe(summary);
});

test('inspects the target, headers and body', () => {
  const [card] = inspectInput(
    `POST /a?b=1 HTTP/1.1\nAccept: */*\nAuthorization: Bearer ${EXPIRED_JWT}\nCookie: theme=dark\n\n{"a":1}`,
  );

  expect(listChildren(card)).toEqual([
    ['target', 'query-string'],
    ['Authorization', 'jwt'],
    ['Cookie', 'cookie'],
    ['body', 'json'],
  ]);
});

test('joins a folded header', () => {
  const [card] = inspectInput('HTTP/1.1 200 OK\nWarning: first\n  second');

  expect(getFieldValues(card).Warning).toBe('first second');
});

test('marks an opaque token in a lone Authorization header as a secret', () => {
  expect(inspectInput('Authorization: Token abc123def')[0].secrets).toContain('abc123def');
});

test('reads each response of a redirect chain', () => {
  expect(getKindChain('HTTP/1.1 301 Moved\nServer: a\n\nHTTP/1.1 200 OK')).toEqual([
    'http-message',
    'http-message',
  ]);
});

test.each([
  'GET well soon',
  'GET OUT',
  'HTTP/1.1 is old',
  'Name: Ann\nCity: Oslo',
  'Subject: Hi\nContent-Type: text/plain',
])('does not read %j as an HTTP message', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('http-message');
});

test('names the response after a redirect as the next message', () => {
  const [card] = inspectInput('HTTP/2 301\nserver: nginx\n\nHTTP/2 200\nserver: nginx');

  expect(listChildren(card)).toEqual([['next message', 'http-message']]);
});

import { EXPIRED_JWT, getNoticeMessages, listChildren } from '@/test/engine/support/containers';
import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test.each([
  ['curl -sSL https://example.com/a', 'GET example.com'],
  ['$ curl example.com -d a=1', 'POST example.com'],
  ['curl -G https://example.com -d a=1', 'GET example.com'],
  ['curl -sXPUT https://example.com', 'PUT example.com'],
  ['curl --request DELETE --url https://example.com', 'DELETE example.com'],
  ['curl -I -o out.txt localhost:8080/health', 'HEAD localhost:8080'],
  ['curl https://ann:hunter2@example.com', 'GET example.com'],
])('gives the method and host of %s', (input, headline) => {
  expect(findCard(input, 'curl-command').headline).toBe(headline);
});

test('inspects the URL, headers and body', () => {
  const [card] = inspectInput(
    `curl https://example.com \\\n  -H 'Authorization: Bearer ${EXPIRED_JWT}' \\\n  --json '{"a":1}'`,
  );

  expect(listChildren(card)).toEqual([
    ['URL', 'url'],
    ['Authorization', 'jwt'],
    ['body', 'json'],
  ]);
});

test('reads the cmd.exe form that browsers copy', () => {
  const [card] = inspectInput('curl ^"https://example.com^" ^\n  --data-raw ^"^{^\\^"a^\\^":1^}^"');

  expect(getFieldValues(card)).toMatchObject({ URL: 'https://example.com', Body: '{"a":1}' });
});

test('joins several data options', () => {
  expect(getFieldValues(inspectInput('curl example.com -d a=1 -d b=2')[0]).Body).toBe('a=1&b=2');
});

test('marks the password of --user as a secret', () => {
  expect(inspectInput('curl -u ann:hunter2 https://example.com')[0].secrets).toEqual(['hunter2']);
});

test.each([
  ['curl -sk https://example.com', 'Does not check the server’s certificate'],
  ['curl https://example.com/install | sudo bash', 'Runs the download as a shell script'],
  ["curl https://example.com -H 'Accept: text", 'Cut short: a closing quote is missing'],
])('warns about %s', (input, message) => {
  expect(getNoticeMessages(inspectInput(input)[0])).toEqual([message]);
});

test.each(['curl up with a book', 'curl --help', 'curl is failing for example.com today'])(
  'does not read "%s" as a command',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('curl-command');
  },
);

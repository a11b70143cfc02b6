import { getNoticeMessages, listChildren } from '@/test/engine/support/containers';
import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test.each([
  ['# settings\nexport HOST=localhost\n\nEMPTY=\nPORT=80', '3 variables · .env'],
  ['[default]\nregion = eu-west-1\noutput = json', '2 settings · INI'],
  ['server.port=80\nserver.name=web', '2 settings · properties'],
  ['level=info msg="all done" attempt=2', '3 pairs · logfmt'],
])('summarizes %j', (input, summary) => {
  expect(findCard(input, 'key-value').summary).toBe(summary);
});

test.each([
  ['NAME="one\\ntwo \\"three\\""', 'one\ntwo "three"'],
  ["NAME='one\\ntwo'", 'one\\ntwo'],
  ['NAME="one\ntwo" # note', 'one\ntwo'],
  ['NAME=one#two # note', 'one#two'],
])('reads the value of %j', (input, value) => {
  expect(getFieldValues(findCard(input, 'key-value')).NAME).toBe(value);
});

test('prefixes a name with its INI section', () => {
  const [card] = inspectInput('[dns]\nprimary = 8.8.8.8\nretries = 2');

  expect(listChildren(card)).toEqual([['dns.primary', 'ipv4']]);
});

test('names the secrets', () => {
  const [card] = inspectInput('DB_USER=app\nDB_PASSWORD=hunter2\nAPI_TOKEN=${TOKEN}');

  expect(getNoticeMessages(card)).toEqual(['Contains a secret: DB_PASSWORD']);
});

test.each(['x = 5', 'E=mc2', 'YWJjZGU=', 'a == b', 'PORT=80\nand then a sentence', 'NAME="unclosed value'])(
  'does not read %j as keys and values',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('key-value');
  },
);

test('reads a bare key in logfmt', () => {
  expect(getFieldValues(findCard('level=info cached status=200 size=12', 'key-value')).cached).toBe('');
});

test('does not read the second word of a password as a bare key', () => {
  expect(inspectInput('AA=1 BB=2 CC=3\nPASSWORD=correct horse')[0].secrets).toEqual(['correct horse']);
});

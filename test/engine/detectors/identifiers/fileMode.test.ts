import { flattenCards } from '@/engine';
import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test.each([
  ['-rwxr-x---', '0750'],
  ['-rw-r--r--  1 ann staff 1234 Jul  1 14:12 notes', '0644'],
  ['rw-r-----', '0640'],
  ['drwxrwxrwt', '1777'],
  ['-rwSr--r--@', '4644'],
])('converts %s to the octal mode %s', (input, expected) => {
  expect(getFieldValues(findCard(input, 'file-mode')).Octal).toBe(expected);
});

test.each([
  ['755', 'rwxr-xr-x'],
  ['0400', 'r--------'],
  ['0o600', 'rw-------'],
  ['chmod 2750', 'rwxr-s---'],
  ['sudo chmod -R 0640 /srv/data', 'rw-r-----'],
  ['4755', 'rwsr-xr-x'],
  ['100644', '-rw-r--r--'],
  ['040755', 'drwxr-xr-x'],
])('converts %s to the symbolic mode %s', (input, expected) => {
  expect(getFieldValues(findCard(input, 'file-mode')).Symbolic).toBe(expected);
});

test('lists the permissions of each class', () => {
  const card = findCard('0640', 'file-mode');

  expect(getFieldValues(card)).toMatchObject({ Owner: 'read, write', Group: 'read', Others: 'no access' });
});

test('warns about a world-writable file', () => {
  const card = findCard('-rw-rw-rw-', 'file-mode');

  expect(card.notices).toEqual([{ severity: 'warning', message: 'Every user can write to it' }]);
});

test('does not warn about a sticky directory', () => {
  const card = findCard('drwxrwxrwt', 'file-mode');

  expect(card.notices).toEqual([]);
});

test('omits a bare octal mode inside a container', () => {
  const [card] = inspectInput('{"count":755}');

  expect(card.children).toEqual([]);
});

test.each(['404', '200', '1234', '0899', '---------'])('does not read %s as a file mode', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('file-mode');
});

test('inspects the rest of a listing line', () => {
  const card = findCard(
    '-rw-r--r-- 1 ann staff 12 Jul 1 14:12 919108f7-52d1-4320-9bac-f847db4148a8',
    'file-mode',
  );

  expect(flattenCards(card.children).map((child) => child.kind)).toContain('uuid');
});

test('leaves a list of commands to the search for embedded values', () => {
  expect(getTopLevelKinds('chmod 755 run && curl https://example.com/a')).toEqual(['embedded-values']);
});

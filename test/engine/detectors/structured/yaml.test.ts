import { encodeBase64 } from '@/test/engine/support/base64';
import { getNoticeMessages, listChildren } from '@/test/engine/support/containers';
import { getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

const SECRET = `apiVersion: v1
kind: Secret
metadata:
  name: database
data:
  username: ${encodeBase64('root')}
  password: ${encodeBase64('hunter2')}`;

test.each([
  ['server:\n  port: 80\ndebug: true', 'Valid · mapping with 2 keys'],
  ['- name: build\n  run: make\n- name: test\n  run: make test', 'Valid · list with 2 items'],
  ['a: 1\n---\nb: 2', 'Valid · 2 documents'],
  ['Resources:\n  Bucket:\n    Name: !Ref Prefix', 'Valid · mapping with 1 key'],
  [SECRET, 'Valid · Kubernetes Secret · database'],
])('summarizes %j', (input, summary) => {
  expect(inspectInput(input)[0].summary).toBe(summary);
});

test('opens a Kubernetes Secret and masks only the password', () => {
  const [card] = inspectInput(SECRET);

  expect(card.children.map(({ origin, headline }) => [origin, headline])).toEqual([
    ['data.username', 'root'],
    ['data.password', '••••••••'],
  ]);
});

test('names the path of a recognized value', () => {
  expect(listChildren(inspectInput('dns:\n  servers:\n    - 8.8.8.8')[0])).toEqual([
    ['dns.servers[0]', 'ipv4'],
  ]);
});

test('marks the source spelling of a multi-line secret', () => {
  const [card] = inspectInput('app:\n  secret: |\n    first line\n    second line');

  expect(card.secrets).toContain('|\n    first line\n    second line');
});

test('does not expand aliases', () => {
  const [card] = inspectInput('base: &a [8.8.8.8]\ncopies: [*a, *a, *a]');

  expect(card.children).toMatchObject([{ origin: 'base[0]', occurrenceCount: 1 }]);
});

test('warns about a duplicate key', () => {
  expect(inspectInput('server:\n  port: 80\n  port: 81')[0].verdict?.message).toBe(
    'Duplicate key: server.port',
  );
});

test('names the position and cause of a fault', () => {
  expect(inspectInput('server:\n\tport: 80')[0].summary).toBe(
    'Invalid at line 2, column 1 · Tab used for indentation',
  );
});

test.each([
  ['Over 64 KB', `root:\n${'  key: value\n'.repeat(6000)}`],
  ['Nested too deeply', `root:\n  key: ${'['.repeat(5000)}`],
])('names the limit "%s"', (cause, input) => {
  expect(getNoticeMessages(inspectInput(input)[0])).toEqual([
    `${cause}, so it was searched for values but not checked`,
  ]);
});

test.each([
  'note: hello',
  'Note: call me\nTodo: buy milk',
  'Shopping:\n- milk\n- eggs',
  'ann: hi\nbob: hey\nann: lunch?\nbob: sure',
  'error: build failed\nwarning: unused variable',
  'color: red;\nmargin: 0;',
  'try:\n  run()\nexcept:\n  stop()',
])('does not read %j as YAML', (input) => {
  expect(getTopLevelKinds(input)).toEqual(['plain-text']);
});

test.each([
  ['data', encodeBase64('orchard lantern')],
  ['stringData', 'orchard lantern'],
])('masks the %s of a Kubernetes Secret whatever its name', (section, value) => {
  expect(inspectInput(`kind: Secret\n${section}:\n  dsn: ${value}`)[0].secrets).toContain('orchard lantern');
});

test('does not call the output of kubectl describe invalid YAML', () => {
  const report = 'Name:   api\nIP:     10.0.0.4\nMounts:\n  config:  <set>  Optional: false';

  expect(getTopLevelKinds(report)).toEqual(['embedded-values']);
});

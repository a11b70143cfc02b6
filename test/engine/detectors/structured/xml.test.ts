import { getNoticeMessages, listChildren, UUID } from '@/test/engine/support/containers';
import { getFieldValues, getKindChain, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('names the root element', () => {
  expect(inspectInput('<order><item/><item/></order>')[0].summary).toBe('Valid · <order> with 2 elements');
});

test('indents elements and keeps their spelling', () => {
  const [card] = inspectInput("<?xml version='1.0'?><a><!-- 🎉 --><b k='1'>x &amp; y</b><c/></a>");

  expect(getFieldValues(card).Formatted).toBe(
    "<?xml version='1.0'?>\n<a>\n  <!-- 🎉 -->\n  <b k='1'>x &amp; y</b>\n  <c/>\n</a>",
  );
});

test('leaves mixed content on one line', () => {
  const [card] = inspectInput('<note>Call <who>Ann</who> today</note>');

  expect(getFieldValues(card).Formatted).toBe('<note>Call <who>Ann</who> today</note>');
});

test('inspects attributes, text and CDATA, but not namespaces', () => {
  const [card] = inspectInput(
    `<a xmlns="https://example.com/ns" id="${UUID}"><ip>8.8.8.8</ip><b><![CDATA[{"c":1}]]></b></a>`,
  );

  expect(listChildren(card)).toEqual([
    ['a.@id', 'uuid'],
    ['a.ip', 'ipv4'],
    ['a.b', 'json'],
  ]);
});

test('names the position and cause of a fault', () => {
  const [card] = inspectInput('<order>\n<item></order>');

  expect(card.summary).toBe('Invalid at line 2, column 7 · Missing end tag for element item');
});

test('does not expand declared entities', () => {
  const [card] = inspectInput('<!DOCTYPE r [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;">]><r>&b;</r>');

  expect(getFieldValues(card).Formatted).toContain('<r>&b;</r>');
});

test('warns about an external entity', () => {
  const [card] = inspectInput('<!DOCTYPE r [<!ENTITY x SYSTEM "example.txt">]><r>&x;</r>');

  expect(getNoticeMessages(card)).toContainEqual(expect.stringContaining('Declares an external entity'));
});

describe('a document over 128 KB', () => {
  const input = `<r>${'<item/>'.repeat(20_000)}<ip>8.8.8.8</ip></r>`;

  test('names the limit', () => {
    expect(getNoticeMessages(inspectInput(input)[0])).toEqual([
      'Over 128 KB, so it was searched for values but not checked',
    ]);
  });

  test('is still searched for values', () => {
    expect(getKindChain(input)).toEqual(['xml', 'ipv4']);
  });
});

test('reports nesting that overflows the parser', () => {
  const [card] = inspectInput('<a>'.repeat(18_000) + '</a>'.repeat(18_000));

  expect(getNoticeMessages(card)).toContainEqual(expect.stringContaining('Nested too deeply'));
});

test.each(['<unknown>', '<ann@example.com>', '<3 you', '<p>One<br>two</p>'])(
  'does not read %s as XML',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('xml');
  },
);

test('names a value in a property list by its key', () => {
  const [card] = inspectInput('<plist><dict><key>Server</key><string>8.8.8.8</string></dict></plist>');

  expect(listChildren(card)).toEqual([['Server', 'ipv4']]);
});

test('masks a password in a document that is cut short', () => {
  expect(inspectInput('<server><password>lantern</password><port>')[0].secrets).toEqual(['lantern']);
});

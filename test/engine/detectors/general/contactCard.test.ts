import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('summarizes a vCard by name and organization', () => {
  const [card] = inspectInput('BEGIN:VCARD\nFN:Ann Lee\nORG:Example\\, Inc;Sales\nEND:VCARD');

  expect(card.summary).toBe('Ann Lee · Example, Inc, Sales');
});

test('builds the name from its components', () => {
  const card = findCard('BEGIN:VCARD\nN:Lee;Ann;;Dr;\nEND:VCARD', 'contact-card');

  expect(getFieldValues(card)).toMatchObject({ Name: 'Dr Ann Lee' });
});

test('joins a folded line', () => {
  const card = findCard('BEGIN:VCARD\nNOTE:one t\n wo\\nthree\nEND:VCARD', 'contact-card');

  expect(getFieldValues(card)).toMatchObject({ Note: 'one two\nthree' });
});

test('labels a grouped property with its quoted types', () => {
  const card = findCard('BEGIN:VCARD\nitem1.TEL;TYPE="voice,home":555\nEND:VCARD', 'contact-card');

  expect(getFieldValues(card)).toMatchObject({ 'Phone (home)': '555' });
});

test('decodes quoted-printable text over a soft break', () => {
  const card = findCard(
    'BEGIN:VCARD\nN;ENCODING=QUOTED-PRINTABLE:M=C3=BCl=\nler;J=C3=B6rg\nEND:VCARD',
    'contact-card',
  );

  expect(getFieldValues(card)).toMatchObject({ Name: 'Jörg Müller' });
});

test('inspects the values in a contact', () => {
  const card = findCard('BEGIN:VCARD\nTEL:+442079460930\nEND:VCARD', 'contact-card');

  expect(card.children.map((child) => child.kind)).toEqual(['phone-number']);
});

test('counts the contacts in an address book', () => {
  const [card] = inspectInput('BEGIN:VCARD\nFN:Ann\nEND:VCARD\nBEGIN:VCARD\nFN:Bo\nEND:VCARD');

  expect(card.summary).toBe('Ann · and 1 other');
});

test('reads a MECARD', () => {
  const card = findCard('MECARD:N:Lee,Ann;URL:https\\://example.com;;', 'contact-card');

  expect(getFieldValues(card)).toMatchObject({ Name: 'Ann Lee', Website: 'https://example.com' });
});

test('reports a truncated vCard', () => {
  const card = findCard('BEGIN:VCARD\nFN:Ann', 'contact-card');

  expect(card.notices).toEqual([
    { severity: 'warning', message: 'The card is cut off: END:VCARD is missing' },
  ]);
});

test.each(['BEGIN:VCALENDAR', 'MECARD: a format'])('does not read %s as a contact', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('contact-card');
});

test('reads the properties after a large photo', () => {
  const photo = `PHOTO;ENCODING=b:${'\n QUJD'.repeat(20_000)}`;
  const card = findCard(`BEGIN:VCARD\n${photo}\nFN:Ann\nEND:VCARD`, 'contact-card');

  expect(card.headline).toBe('Ann');
});

test('says when an address book is read only in part', () => {
  const card = findCard('BEGIN:VCARD\nFN:Ann\nEND:VCARD\n'.repeat(2000), 'contact-card');

  expect(card.notices).toContainEqual({ severity: 'warning', message: 'Only the first 32 KB were read' });
});

test('does not read a national phone number as a timestamp', () => {
  const card = findCard('MECARD:N:Lee,Ann;TEL:2025550100;;', 'contact-card');

  expect(card.children).toEqual([]);
});

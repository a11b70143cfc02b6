import { createLayeredSample } from '@/dev/sampleValues';
import { flattenCards, inspectValue } from '@/engine';
import { describeInspection } from '@/storage/history/describeInspection';
import {
  formatDayTitle,
  formatEntryAge,
  formatEntryPreview,
  formatEntryTitle,
  groupEntriesByDay,
} from '@/storage/history/formatEntry';
import { searchEntries } from '@/storage/history/searchEntries';
import { createInspection, openHistory } from '@/test/storage/support/history';

const NOW = new Date(2027, 0, 15, 12, 0);
const CONNECTION_STRING = 'postgres://app:correct-horse-7@db.example.com/orders';

function inspectInput(input: string) {
  return inspectValue(input, { now: NOW, timeZone: 'utc' });
}

async function createEntry(input: string, parent?) {
  const { store } = await openHistory();
  const cards = inspectInput(input);
  const detectedKinds = flattenCards(cards).map((card) => card.kind);
  await store.addInspection(
    createInspection('a', { input, detectedKinds }),
    describeInspection(input, cards, parent),
  );
  return store.getState().entries[0];
}

describe('a row', () => {
  test('is titled with the chain of decoded layers', async () => {
    expect(formatEntryTitle(await createEntry(createLayeredSample()))).toBe('Base64 › Gzip › JSON');
  });

  test('shows its input on one line', async () => {
    expect(formatEntryPreview(await createEntry('\n{\n  "a": 1\n}\n'))).toBe('{ "a": 1 }');
  });

  test("shows the first card's summary when the input holds a secret", async () => {
    expect(formatEntryPreview(await createEntry(CONNECTION_STRING))).toBe(
      inspectInput(CONNECTION_STRING)[0].summary,
    );
  });

  test('masks a secret of its parent that is inspected on its own', async () => {
    const entry = await createEntry('correct-horse-7', { cards: inspectInput(CONNECTION_STRING) });

    expect(formatEntryPreview(entry)).toBe('••••••••');
  });

  test.each([
    [new Date(2027, 0, 15, 12, 0, 20), 'Now'],
    [new Date(2027, 0, 15, 11, 46), '14 min'],
    [new Date(2027, 0, 15, 8, 30), '3 h'],
    [new Date(2027, 0, 14, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 9), '9 Jan'],
    [new Date(2026, 11, 31), '31 Dec 2026'],
  ])('created at %s has the age "%s"', (date, expectedAge) => {
    expect(formatEntryAge({ createdAt: date.toISOString() }, NOW)).toBe(expectedAge);
  });
});

test('groups entries by local day', () => {
  const dates = [
    new Date(2027, 0, 15, 0, 1),
    new Date(2027, 0, 14, 23, 59),
    new Date(2027, 0, 14, 0, 1),
    new Date(2027, 0, 13),
    new Date(2026, 0, 13),
  ];

  const sections = groupEntriesByDay(dates.map((date) => ({ createdAt: date.toISOString() })));

  expect(sections.map((section) => [formatDayTitle(section, NOW), section.data.length])).toEqual([
    ['Today', 1],
    ['Yesterday', 2],
    ['Wed 13 January', 1],
    ['Tue 13 January 2026', 1],
  ]);
});

describe('search', () => {
  test.each([
    ['the label of a nested kind', createLayeredSample(), 'ipv4 address'],
    ['the 500th character', `${'word '.repeat(99)}zebra and more`, 'zebra'],
    ['text in another case', 'Привет, мир', 'ПРИВЕТ'],
    ['regular expression syntax as text', 'total (a+b', '(a+b'],
  ])('finds %s', async (_, input, query) => {
    expect(searchEntries([await createEntry(input)], query)).toHaveLength(1);
  });

  test('requires every word', async () => {
    expect(searchEntries([await createEntry('8.8.8.8')], '8.8 zebra')).toEqual([]);
  });
});

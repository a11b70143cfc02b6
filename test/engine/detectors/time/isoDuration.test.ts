import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('writes a duration in words', () => {
  const [card] = inspectInput('P1DT2H30M');

  expect(card.summary).toBe('1 day 2 hours 30 minutes');
});

test.each([
  ['P2W', '1209600'],
  ['PT1,5H', '5400'],
  ['PT0.1S', '0.1'],
  ['-PT15M', '-900'],
  ['PT-1H-30M', '-5400'],
  ['PT0S', '0'],
])('converts %s to %s seconds', (input, expected) => {
  expect(getFieldValues(findCard(input, 'iso-duration')).Seconds).toBe(expected);
});

test('labels the total of a duration with months as an average', () => {
  const card = findCard('P1M', 'iso-duration');

  expect(getFieldValues(card)).toMatchObject({ 'Seconds, with average months and years': '2629746' });
});

test.each(['P', 'PT', 'P1', 'P1DT', 'P1H'])('does not read %s as a duration', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('iso-duration');
});

import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('splits a version into its parts', () => {
  const card = findCard('v2.10.3-rc.1+build.5', 'semver');

  expect(getFieldValues(card)).toMatchObject({
    Major: '2',
    Minor: '10',
    Patch: '3',
    'Pre-release': 'rc.1',
    Build: 'build.5',
  });
});

test('expands a caret range', () => {
  const [card] = inspectInput('^0.2.3');

  expect(card.summary).toBe('>=0.2.3 <0.3.0 · range');
});

test('omits a bare version inside a container', () => {
  const [card] = inspectInput('{"version":"1.2.3"}');

  expect(card.children).toEqual([]);
});

test.each(['1.2', '01.2.3', '1.2.3.4', '15.10.2024'])('does not read %s as a version', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('semver');
});

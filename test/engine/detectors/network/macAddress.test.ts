import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('names the vendor from the bundled table', () => {
  expect(inspectInput('b8:27:eb:01:02:03')[0].summary).toBe('Raspberry Pi Foundation · b8:27:eb:01:02:03');
});

test('prefers a 36-bit assignment to the 24-bit block around it', () => {
  expect(findCard('00:1b:c5:00:10:00', 'mac-address').headline).toBe('OpenRB.com, Direct SIA');
});

test.each(['B8-27-EB-01-02-03', 'b827.eb01.0203', 'b827-eb01-0203', 'b8:27:eb:1:2:3', 'B827EB010203'])(
  'reads the notation %s',
  (input) => {
    expect(getFieldValues(findCard(input, 'mac-address')).Address).toBe('b8:27:eb:01:02:03');
  },
);

test.each([
  ['02:42:ac:11:00:02', 'Locally administered'],
  ['01:00:5e:00:00:fb', 'Multicast'],
  ['ff:ff:ff:ff:ff:ff', 'Broadcast'],
])('classifies %s as %s', (input, expectedHeadline) => {
  expect(findCard(input, 'mac-address').headline).toBe(expectedHeadline);
});

test.each(['b8:27:eb:01:02', 'b8:27-eb:01-02:03', '1234-5678-9012', '4f2a9c1e77b4'])(
  'does not read %s as a MAC address',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('mac-address');
  },
);

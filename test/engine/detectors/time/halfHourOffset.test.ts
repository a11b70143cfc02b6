/**
 * @jest-environment <rootDir>/test/engine/detectors/time/timeZoneEnvironment.js
 * @time-zone Asia/Kolkata
 */
import { getFieldValues, inspectInput } from '@/test/engine/support/inspect';

const LOCAL_OPTIONS = { timeZone: 'local', now: new Date('2027-01-15T20:00:00Z') };

test('shows the minutes of the offset', () => {
  const [card] = inspectInput('1799755200', LOCAL_OPTIONS);

  expect(card.headline).toBe('12 Jan 2027, 17:30 GMT+5:30');
});

test('takes the current date from the local zone', () => {
  const [card] = inspectInput('2027-01-16', LOCAL_OPTIONS);

  expect(card.summary).toBe('16 Jan 2027 · today');
});

test('runs an hourly schedule on the local hour', () => {
  const [card] = inspectInput('0 * * * *', LOCAL_OPTIONS);

  expect(getFieldValues(card)).toMatchObject({ 'Next run': '2027-01-15T20:30:00Z' });
});

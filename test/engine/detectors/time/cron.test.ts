import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('describes a schedule and its next run', () => {
  const [card] = inspectInput('*/5 * * * *');

  expect(card.summary).toBe('Every 5 minutes · next in 5 minutes');
});

test('lists five runs', () => {
  const card = findCard('0 9 * * 1-5', 'cron');

  expect(getFieldValues(card)).toMatchObject({
    'Next run': '2027-01-18T09:00:00Z',
    '5th run': '2027-01-22T09:00:00Z',
  });
});

test('expands a macro', () => {
  const card = findCard('@daily', 'cron');

  expect(getFieldValues(card)).toMatchObject({ Schedule: 'At 00:00, every day' });
});

test('describes @reboot without run times', () => {
  const [card] = inspectInput('@reboot');

  expect(card.summary).toBe('At startup');
});

test('reads six fields as starting with seconds', () => {
  const card = findCard('*/10 * * * * *', 'cron');

  expect(getFieldValues(card)).toMatchObject({ 'Next run': '2027-01-15T12:00:10Z' });
});

test.each(['0 0 18 ? * 2', 'cron(0 18 ? * 2 *)'])('reads weekday 2 as Monday in %s', (input) => {
  expect(getFieldValues(findCard(input, 'cron'))['Next run']).toBe('2027-01-18T18:00:00Z');
});

test('runs when either restricted day field matches', () => {
  const card = findCard('0 0 20 * 0', 'cron');

  expect(getFieldValues(card)).toMatchObject({
    'Next run': '2027-01-17T00:00:00Z',
    '2nd run': '2027-01-20T00:00:00Z',
  });
});

test('requires both day fields if one starts with an asterisk', () => {
  const card = findCard('0 0 */2 * 1', 'cron');

  expect(getFieldValues(card)).toMatchObject({ 'Next run': '2027-01-25T00:00:00Z' });
});

test('separates the command of a crontab line', () => {
  const card = findCard('0 3 * * * /usr/bin/backup --all', 'cron');

  expect(getFieldValues(card)).toMatchObject({ Command: '/usr/bin/backup --all' });
});

test('warns about a schedule that never runs', () => {
  const card = findCard('0 0 31 2 *', 'cron');

  expect(card.verdict?.message).toEqual('Never runs');
});

test('says when it cannot calculate the runs', () => {
  const card = findCard('0 15 10 L-2 * ?', 'cron');

  expect(card.verdict?.message).toEqual('Next runs unknown');
});

test('names a field that is out of range', () => {
  const [card] = inspectInput('61 * * * *');

  expect(card.summary).toBe('Invalid schedule · Minutes part must be >= 0 and <= 59');
});

test.each([
  '1 2 3 4 5',
  '2 * 3 * 4 = 24',
  '* * *',
  '* a b c d',
  '@release',
  '3-1 2-0 1-1 4-2 2-2',
  '1/2 1/4 3/4 1/3 2/3',
])('does not read %s as a schedule', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('cron');
});

test.each(['*0', '*/0', '1-'])('names the malformed field %s', (field) => {
  const card = findCard(`0 0 * ${field} *`, 'cron');

  expect(card.summary).toBe(`Invalid schedule · “${field}” is not a valid field`);
});

test.each(['CRON_TZ=Asia/Tokyo 0 9 * * *', 'TZ=Asia/Tokyo\n0 9 * * *'])(
  'reads %j in its own zone',
  (input) => {
    expect(getFieldValues(findCard(input, 'cron'))['Next run']).toBe('2027-01-16T00:00:00Z');
  },
);

test('gives no runs for an unknown zone', () => {
  const [card] = inspectInput('CRON_TZ=Mars/Olympus 0 9 * * *');

  expect(card.verdict?.message).toBe('Next runs unknown');
});

test.each([
  ['H/15 * * * *', 'Every 15 minutes'],
  ['H H(2-5) * * *', 'At 02:00, every day'],
])('describes the Jenkins schedule %s without run times', (input, description) => {
  expect(findCard(input, 'cron').summary).toBe(`${description} · offset by Jenkins`);
});

test('describes a fixed interval', () => {
  expect(findCard('@every 1h30m', 'cron').summary).toBe('Every 1h30m');
});

test('reads a sixth field of four digits as the year', () => {
  const card = findCard('0 0 1 1 * 2030', 'cron');

  expect(getFieldValues(card)).toMatchObject({ 'Next run': '2030-01-01T00:00:00Z' });
});

import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('summarizes the resource, service and region', () => {
  const [card] = inspectInput('arn:aws:lambda:eu-west-1:123456789012:function:resize:7');

  expect(card.summary).toBe('resize:7 · lambda function · eu-west-1');
});

test('keeps the path in a resource name', () => {
  const card = findCard('arn:aws:iam::123456789012:role/ci/deploy', 'aws-arn');

  expect(getFieldValues(card)).toMatchObject({
    Account: '123456789012',
    'Resource type': 'role',
    'Resource name': 'ci/deploy',
  });
});

test('splits an S3 resource into bucket and key', () => {
  const card = findCard('arn:aws:s3:::reports/2024/*', 'aws-arn');

  expect(getFieldValues(card)).toMatchObject({ 'Resource name': 'reports', 'Object key': '2024/*' });
});

test('drops trailing punctuation', () => {
  const card = findCard('arn:aws:iam::123456789012:root,', 'aws-arn');

  expect(getFieldValues(card)).toMatchObject({ 'Resource name': 'root' });
});

test('reports an account ID of the wrong length', () => {
  const card = findCard('arn:aws:iam::12345678901:root', 'aws-arn');

  expect(card.notices).toEqual([
    { severity: 'error', message: 'The account ID has 11 digits instead of 12' },
  ]);
});

test.each(['arn:aws:s3', 'arn:other:s3:::reports'])('does not read %s as an ARN', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('aws-arn');
});

test('keeps template variables whole', () => {
  const card = findCard(
    'arn:${AWS::Partition}:sqs:${AWS::Region}:${AWS::AccountId}:${AWS::StackName}',
    'aws-arn',
  );

  expect(getFieldValues(card)).toMatchObject({
    Region: '${AWS::Region}',
    'Resource name': '${AWS::StackName}',
  });
});

test('splits a bucket name that contains a variable from its key', () => {
  const card = findCard('arn:aws:s3:::logs-${AWS::AccountId}/2024', 'aws-arn');

  expect(getFieldValues(card)).toMatchObject({ 'Object key': '2024' });
});

import { createHash } from 'node:crypto';
import { API_KEY_FORMATS } from '@/engine/detectors/security/apiKeyFormats';
import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

// Keys are assembled from parts, so that secret scanners find none in the repository.
const ALPHANUMERIC = 'q7Lw2ZxR9bKd4TfY1mHc8VsN3gPj6EaU5rWt0Qk2dBzXo'.repeat(4);
const HEX = createHash('sha256').update('key').digest('hex');
const GITHUB_TOKEN = `ghp_${ALPHANUMERIC.slice(0, 36)}`;

test.each([
  ['GitHub personal access token', GITHUB_TOKEN],
  ['GitHub fine-grained token', `github_pat_${ALPHANUMERIC.slice(0, 22)}_${ALPHANUMERIC.slice(0, 59)}`],
  ['GitLab access token', `glpat-${ALPHANUMERIC.slice(0, 20)}`],
  ['GitLab access token', `glpat-${ALPHANUMERIC.slice(0, 34)}.01.120a1b2c3`],
  ['Stripe live secret key', `sk_live_${ALPHANUMERIC.slice(0, 99)}`],
  ['Slack bot token', `xoxb-${'1234567890'}-${'9876543210'}-${ALPHANUMERIC.slice(0, 24)}`],
  ['Google API key', `AIza${ALPHANUMERIC.slice(0, 35)}`],
  ['OpenAI project key', `sk-proj-${ALPHANUMERIC.slice(0, 156)}`],
  ['Anthropic API key', `sk-ant-api03-${ALPHANUMERIC.slice(0, 95)}`],
  ['SendGrid API key', `SG.${ALPHANUMERIC.slice(0, 22)}.${ALPHANUMERIC.slice(0, 43)}`],
  ['DigitalOcean personal access token', `dop_v1_${HEX}`],
])('identifies a %s', (description, key) => {
  expect(inspectInput(key)).toMatchObject([{ kind: 'api-key', details: [description] }]);
});

test('knows at least 70 distinct prefixes', () => {
  expect(new Set(API_KEY_FORMATS.map(({ prefix }) => prefix)).size).toBeGreaterThanOrEqual(70);
});

test('masks the key in the summary', () => {
  expect(findCard(GITHUB_TOKEN, 'api-key').summary).toBe('ghp_••••••••5rWt · GitHub personal access token');
});

test('keeps the complete key in a secret field', () => {
  expect(findCard(GITHUB_TOKEN, 'api-key').fields).toContainEqual(
    expect.objectContaining({ value: GITHUB_TOKEN, isSecret: true }),
  );
});

test('warns that the key is a secret', () => {
  expect(findCard(GITHUB_TOKEN, 'api-key').notices).toEqual([
    { severity: 'warning', message: 'This is a secret. Revoke it if it has been shared.' },
  ]);
});

test('does not warn about a publishable key', () => {
  expect(findCard(`pk_live_${ALPHANUMERIC.slice(0, 24)}`, 'api-key').notices).toEqual([]);
});

test('offers no network action', () => {
  expect(findCard(GITHUB_TOKEN, 'api-key').networkActions).toEqual([]);
});

test('excludes a trailing full stop from the key', () => {
  expect(inspectInput(`${GITHUB_TOKEN}.`)).toEqual(inspectInput(GITHUB_TOKEN));
});

test('decodes the account ID in an AWS key ID', () => {
  const card = findCard('ASIA' + 'Y34FZKBOKMUTVV7A', 'api-key');

  expect(getFieldValues(card)['AWS account ID']).toBe('609629065308');
});

test('shows no account ID for an AWS key ID in the older format', () => {
  expect(getFieldValues(findCard('AKIA' + 'IOSFODNN7EXAMPLE', 'api-key'))).not.toHaveProperty(
    'AWS account ID',
  );
});

test('accepts an AWS key ID with less than 3.5 bits of entropy', () => {
  expect(getTopLevelKinds('AKIA' + 'QAKIQ2A7KZQ2IA7B')).toEqual(['api-key']);
});

test.each([
  ['a placeholder', `ghp_${'x'.repeat(36)}`],
  ['an AWS placeholder', `AKIA${'X'.repeat(16)}`],
  ['a key that is too short', `ghp_${ALPHANUMERIC.slice(0, 20)}`],
  ['an unknown prefix', `ghz_${ALPHANUMERIC.slice(0, 36)}`],
  ['an identifier', 'npm_config_registry_fallback_timeout'],
])('does not read %s as an API key', (_description, input) => {
  expect(getTopLevelKinds(input)).not.toContain('api-key');
});

test('masks a Telegram bot token, which has no prefix', () => {
  const token = `7123456789:A${'bC3dE5fG7hJ9kL1mN'.repeat(2)}`;

  expect(findCard(token, 'api-key').summary).toBe('••••••••L1mN · Telegram bot token');
});

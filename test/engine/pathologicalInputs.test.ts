import { LARGE_INPUTS } from '@/benchmark/inputs/largeInputs';
import { PATHOLOGICAL_INPUTS } from '@/benchmark/inputs/pathologicalInputs';
import { flattenCards } from '@/engine';
import { MAX_INPUT_BYTES } from '@/utils/inputSize';
import { EXPIRED_JWT, getNoticeMessages } from './support/containers';
import { getTopLevelKinds, inspect } from './support/inspect';

const ALL_INPUTS = [...LARGE_INPUTS, ...PATHOLOGICAL_INPUTS];

function generateInput(name: string) {
  const [, , generate] = ALL_INPUTS.find(([inputName]) => inputName === name);
  return generate(MAX_INPUT_BYTES);
}

function listNoticeMessages(input: string) {
  return flattenCards(inspect(input)).flatMap(getNoticeMessages);
}

// `npm run benchmark` checks the same kinds at 1 MB.
test.each(ALL_INPUTS)('%s gives a %s card', (_, expectedKind, generate) => {
  expect(getTopLevelKinds(generate(MAX_INPUT_BYTES / 8))[0]).toBe(expectedKind);
});

test('finds a token at the end of a 1 MB log', () => {
  const [card] = inspect(`${generateInput('Log text').slice(0, -1000)}\n${EXPIRED_JWT}`);

  expect(card.children.map(({ kind }) => kind)).toContain('jwt');
});

test('reads the members of 1 MB of JSON in Base64', () => {
  const [card] = inspect(generateInput('Base64 of JSON'));

  expect(card.children[0].children).toHaveLength(400);
});

test('reads 1 MB of JSON that is followed by a semicolon', () => {
  const [card] = inspect(`${generateInput('JSON')};`);

  expect(card.verdict.message).toBe('Valid');
});

test.each([
  ['Gzip bomb', 'Too large: stopped at the size limit'],
  ['Gzip bombs as members', 'Only the first values inside were decoded'],
  ['Certificates as members', 'Only the first values inside were decoded'],
  ['YAML documents as members', 'Too much to parse'],
  ['XML documents as members', 'Too much to parse'],
])('%s: names the limit that it reached', (name, expectedMessage) => {
  expect(listNoticeMessages(generateInput(name))).toContainEqual(expect.stringContaining(expectedMessage));
});

test('says so if it searched only the start of a text', () => {
  const input = `8.8.8.8 ${'a='.repeat(500_000)}`;

  expect(listNoticeMessages(input)).toContainEqual(expect.stringContaining('Only the start was searched'));
});

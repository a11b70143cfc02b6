import { LARGE_INPUTS } from '@/benchmark/inputs/largeInputs';
import { PATHOLOGICAL_INPUTS } from '@/benchmark/inputs/pathologicalInputs';
import { flattenCards } from '@/engine';
import { MAX_MEMBER_COUNT } from '@/engine/limits';
import { MAX_INPUT_BYTES } from '@/utils/inputSize';
import { EXPIRED_JWT, getNoticeMessages } from './support/containers';
import { getTopLevelKinds, inspectInput } from './support/inspect';

const ALL_INPUTS = [...LARGE_INPUTS, ...PATHOLOGICAL_INPUTS];

function generateInput(name: string) {
  const [, , generate] = ALL_INPUTS.find(([inputName]) => inputName === name);
  return generate(MAX_INPUT_BYTES);
}

function listNoticeMessages(input: string) {
  return flattenCards(inspectInput(input)).flatMap(getNoticeMessages);
}

// `npm run benchmark` checks the same kinds at 1 MB.
test.each(ALL_INPUTS)('%s gives a %s card', (_, expectedKind, generate) => {
  expect(getTopLevelKinds(generate(MAX_INPUT_BYTES / 8))[0]).toBe(expectedKind);
});

test('finds a token at the end of a 1 MB log', () => {
  const [card] = inspectInput(`${generateInput('Log text').slice(0, -1000)}\n${EXPIRED_JWT}`);

  expect(card.children.map(({ kind }) => kind)).toContain('jwt');
});

test('reads the members of 1 MB of JSON in Base64', () => {
  const [card] = inspectInput(generateInput('Base64 of JSON'));

  expect(card.children[0].children).toHaveLength(MAX_MEMBER_COUNT);
});

test('reads 1 MB of JSON that is followed by a semicolon', () => {
  const [card] = inspectInput(`${generateInput('JSON')};`);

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

import { flattenCards } from '@/engine';
import { DETECTORS } from '@/engine/registry';
import { inspectInput } from './support/inspect';
import { readKindExamples } from './support/kindExamples';

const examples = readKindExamples();

test('the manual lists every kind once, under its label', () => {
  const formatEntry = ({ kind, label }) => `${kind}: ${label}`;

  expect(examples.map(formatEntry).sort()).toEqual(DETECTORS.map(formatEntry).sort());
});

test.each(examples)("the manual's example of $kind gives a card of that kind", ({ kind, input }) => {
  expect(flattenCards(inspectInput(input)).map((card) => card.kind)).toContain(kind);
});

test('every superseded kind exists', () => {
  const supersededKinds = DETECTORS.flatMap((detector) => detector.supersedes ?? []);

  expect(DETECTORS.map((detector) => detector.kind)).toEqual(expect.arrayContaining(supersededKinds));
});

/** `npm run fuzz` runs this for `FUZZ_SECONDS`, from `SEED` or else from a random seed. */
import fc from 'fast-check';
import { checkCards } from './checkCards';
import { createMutationArbitrary } from './mutations';

const DURATION_MILLISECONDS = Number(process.env.FUZZ_SECONDS ?? 60) * 1000;

test(
  'gives well-formed cards for mutated examples',
  () => {
    const result = fc.check(fc.property(createMutationArbitrary(), checkCards), {
      seed: process.env.SEED === undefined ? undefined : Number(process.env.SEED),
      numRuns: Infinity,
      interruptAfterTimeLimit: DURATION_MILLISECONDS,
    });

    process.stdout.write(`${result.numRuns} inputs from seed ${result.seed}\n`);
    expect({ input: result.counterexample?.[0], error: result.errorInstance }).toEqual({ error: null });
  },
  2 * DURATION_MILLISECONDS,
);

/** Prints the cards of each input as one line of JSON. */
import { inspectInput } from '@/test/engine/support/inspect';

declare const INPUTS: string[];

for (const input of INPUTS) console.log(JSON.stringify(inspectInput(input)));

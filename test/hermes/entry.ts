/** Prints the cards of each input as one line of JSON. */
import { inspect } from '@/test/engine/support/inspect';

declare const INPUTS: string[];

for (const input of INPUTS) console.log(JSON.stringify(inspect(input)));

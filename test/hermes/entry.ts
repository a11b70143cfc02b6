/** Runs on Hermes: prints the cards of each input, one line for each. */
import { serializeCards } from './serializeCards';

declare const INPUTS: string[];

for (const input of INPUTS) console.log(serializeCards(input));

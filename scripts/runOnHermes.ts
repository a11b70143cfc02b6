import { resolve } from 'node:path';
import { runOnHermes } from './hermes/hermes';

const entryPath = process.argv[2];
if (entryPath === undefined) throw new Error('usage: tsx scripts/runOnHermes.ts <entry module>');
process.stdout.write(runOnHermes(resolve(entryPath)));

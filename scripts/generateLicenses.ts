import { writeFileSync } from 'node:fs';
import { collectLicenses } from './collectLicenses';

const OUTPUT_PATH = 'assets/data/licenses.json';

const licenses = collectLicenses();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 1)}\n`);
console.log(`${OUTPUT_PATH}: ${licenses.libraries.length} libraries, ${licenses.data.length} data tables`);

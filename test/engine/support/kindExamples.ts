import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** The examples in docs/kinds.md: each `### Label (`kind`)` heading is followed by a fenced input. */
export function readKindExamples() {
  const sections = readFileSync(resolve(__dirname, '../../../docs/kinds.md'), 'utf8')
    .split(/^### /m)
    .slice(1);
  return sections.map((section) => ({
    label: section.slice(0, section.indexOf(' (`')),
    kind: section.split('`')[1] ?? '',
    input: section.split('```text\n')[1]?.split('\n```')[0] ?? '',
  }));
}

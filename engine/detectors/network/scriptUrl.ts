import { Confidence } from '@/engine/confidence';
import type { Detection } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { compact } from '@/utils/compact';

/** Browsers ignore tabs and line breaks in a scheme. */
const SCRIPT_SCHEME = /^([jv][a-z\t\n\r]{7,30}):/i;
/** A space after the colon and no operator make a title, as in "JavaScript: The Good Parts (2008)". */
const TITLE = /^ (?!.{0,200}(?:\w[(`]|=))/;

/** Describes a `javascript:` or `vbscript:` URL. Returns null for any other text. */
export function describeScriptUrl(text: string): Detection | null {
  const [prefix = '', rawScheme = ''] = SCRIPT_SCHEME.exec(text) ?? [];
  const scheme = rawScheme.replace(/\s/g, '').toLowerCase();
  if (scheme !== 'javascript' && scheme !== 'vbscript') return null;
  const script = decodePercentEncoding(text.slice(prefix.length));
  if (script === '' || TITLE.test(script)) return null;
  return {
    confidence: Confidence.certain,
    verdict: createWarning('Runs a script when opened'),
    headline: scheme,
    fields: compact([
      createInspectableField('Script', script, { isContent: true }),
      createField('Scheme', scheme),
    ]),
    nestedValues: [{ role: 'member', origin: 'script', value: script }],
  };
}

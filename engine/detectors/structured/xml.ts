import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { describeLeaves } from '@/engine/shared/members/jsonMembers';
import { createSuccess, createWarning } from '@/engine/shared/notices';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { INLINE_ENCODING_KINDS } from './supersededKinds';
import { describeInvalidText, describeOversizedText } from './unparsedDocument';
import { findXmlLeaves, formatXml, getChildElements, parseXmlDocument } from './xmlDocument';

const XML_START = /^<(?:\?xml\b|!--|!DOCTYPE\s|[A-Za-z_][\w:.-]{0,200}(?:\s|\/?>))/;
/** HTML need not be well-formed, so its faults are not reported. */
const HTML_START =
  /^<(?:!--|!doctype html|(?:html|head|body|div|span|p|a(?= href)|h\d|ul|li|table|form|img|script|meta|link|input|iframe|br)[\s>])/i;

function isClearlyXml(text: string): boolean {
  return text.startsWith('<?xml') || (!HTML_START.test(text) && /<\/|\/>|\sxmlns|></.test(text));
}

function createEntityNotices(text: string): Notice[] {
  if (!text.includes('<!ENTITY')) return [];
  const isExternal = /<!ENTITY\s[^<>]{1,200}\s(?:SYSTEM|PUBLIC)\s/.test(text);
  return [
    createWarning(
      isExternal
        ? 'Declares an external entity, which can make a parser read files or URLs. It was not loaded.'
        : 'Declares its own entities. They were not expanded.',
    ),
  ];
}

function detectXml(value: InputValue, { workBudget }: DetectOptions): Detection | null {
  if (typeof value !== 'string' || !XML_START.test(value)) return null;
  const result = parseXmlDocument(value, workBudget);
  if (result.status !== 'valid') {
    if (!isClearlyXml(value)) return null;
    return result.status === 'invalid'
      ? describeInvalidText(value, 'xml', result.fault, workBudget)
      : describeOversizedText(value, 'xml', result, workBudget);
  }
  const { document, root } = result;
  const childCount = getChildElements(root).length;
  return {
    confidence: Confidence.certain,
    verdict: createSuccess('Valid'),
    headline: `<${root.name}>${childCount > 0 ? ` with ${formatCount(childCount, 'element')}` : ''}`,
    fields: compact([
      createField('Formatted', formatXml(document, value), { format: 'xml', isContent: true }),
      createField('Root element', root.name),
      createField(
        'Namespace',
        root.attributes[root.name.includes(':') ? `xmlns:${root.name.split(':', 1)[0]}` : 'xmlns'],
      ),
    ]),
    notices: createEntityNotices(value),
    ...describeLeaves(findXmlLeaves(root, value)),
  };
}

export const xmlDetector: Detector<'xml'> = {
  kind: 'xml',
  label: 'XML',
  supersedes: INLINE_ENCODING_KINDS,
  detect: detectXml,
};

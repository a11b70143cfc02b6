import type { XmlDocument, XmlElement, XmlNode } from '@rgrove/parse-xml';
import type { JsonLeaf } from '@/engine/shared/json/jsonDocument';
import { joinPath } from '@/engine/shared/members/memberPath';
import type { WorkBudget } from '@/engine/workBudget';
import {
  createLengthLimit,
  DEPTH_LIMIT,
  type ParseLimit,
  type SyntaxFault,
  WORK_LIMIT,
} from './unparsedDocument';

export type XmlResult =
  | { status: 'valid'; document: XmlDocument; root: XmlElement }
  | { status: 'invalid'; fault: SyntaxFault }
  | ParseLimit;

const MAX_XML_LENGTH = 128 * 1024;
const COST_PER_CHARACTER = 3.2;

/** Deeper elements are printed as in the source, and give one leaf. */
const MAX_DEPTH = 32;
const NAMESPACE_ATTRIBUTE = /^xmlns\b|schemaLocation$/i;

/** Parses `text`. Entities that its DTD declares are never expanded. */
export function parseXmlDocument(text: string, workBudget: WorkBudget): XmlResult {
  if (text.length > MAX_XML_LENGTH) return createLengthLimit(MAX_XML_LENGTH);
  if (!workBudget.reserve(text.length * COST_PER_CHARACTER)) return WORK_LIMIT;
  const { parseXml, XmlError } = require('@rgrove/parse-xml') as typeof import('@rgrove/parse-xml');
  try {
    const document = parseXml(text, {
      ignoreUndefinedEntities: text.includes('<!DOCTYPE'),
      includeOffsets: true,
      preserveComments: true,
      preserveDocumentType: true,
      preserveXmlDeclaration: true,
    });
    return document.root ? { status: 'valid', document, root: document.root } : DEPTH_LIMIT;
  } catch (error) {
    // The parser is recursive, so deep nesting overflows the call stack.
    if (error instanceof RangeError) return DEPTH_LIMIT;
    if (!(error instanceof XmlError)) throw error;
    const [cause = ''] = error.message.split(' (line ', 1);
    return { status: 'invalid', fault: { line: error.line, column: error.column, cause } };
  }
}

function isElement(node: XmlNode): node is XmlElement {
  return node.type === 'element';
}

export function getChildElements(element: XmlElement): XmlElement[] {
  return element.children.filter((child): child is XmlElement => isElement(child));
}

/** The name of `element` without its namespace prefix. */
export function getLocalName({ name }: XmlElement): string {
  return name.slice(name.indexOf(':') + 1);
}

function hasOwnText({ children }: XmlElement): boolean {
  return children.some((child) => child.type === 'text' && 'text' in child && child.text.trim() !== '');
}

function formatNodes(nodes: XmlNode[], source: string, depth: number): string[] {
  const indent = '  '.repeat(depth);
  return nodes.flatMap((node) => {
    if (node.type === 'text') return [];
    const children = isElement(node) && depth < MAX_DEPTH && !hasOwnText(node) ? node.children : [];
    if (children.every((child) => child.type === 'text')) return indent + source.slice(node.start, node.end);
    return [
      indent + source.slice(node.start, children[0]?.start),
      formatNodes(children, source, depth + 1).join('\n'),
      indent + source.slice(children.at(-1)?.end, node.end),
    ];
  });
}

/** Indents `document` by two spaces. Tags and text are copied from `source`, so nothing is respelled. */
export function formatXml(document: XmlDocument, source: string): string {
  return formatNodes(document.children, source, 0).join('\n');
}

/** Lists the attribute values and text in `root`, with paths such as `order.item.@sku`. */
export function findXmlLeaves(root: XmlElement, source: string): JsonLeaf[] {
  const leaves: JsonLeaf[] = [];
  function visitElement(element: XmlElement, parentPath: string, depth: number): void {
    const path = joinPath(parentPath, getLocalName(element));
    for (const [name, value] of Object.entries(element.attributes)) {
      if (NAMESPACE_ATTRIBUTE.test(name)) continue;
      const rawValue = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
      leaves.push({ path: joinPath(path, `@${name}`), value, rawValue, isNumber: false });
    }
    for (const child of element.children) {
      if (isElement(child) && depth < MAX_DEPTH) {
        visitElement(child, path, depth + 1);
      } else if ('text' in child && child.text.trim() !== '') {
        const rawValue = source.slice(child.start, child.end).trim();
        leaves.push({ path, value: child.text.trim(), rawValue, isNumber: false });
      }
    }
  }
  visitElement(root, '', 0);
  return leaves;
}

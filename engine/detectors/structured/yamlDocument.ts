import type { Document, Scalar } from 'yaml';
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

export type YamlContent = {
  documentCount: number;
  /** The root of the first document. */
  rootType: 'mapping' | 'list' | 'scalar';
  rootSize: number;
  leaves: JsonLeaf[];
  duplicatePaths: string[];
};

type YamlResult =
  { status: 'valid'; content: YamlContent } | { status: 'invalid'; fault: SyntaxFault } | ParseLimit;

const MAX_YAML_LENGTH = 64 * 1024;

const MAX_DEPTH = 200;

/** The parser's time depends on the count of nodes, and about one of these marks starts each node. */
const NODE_MARK = /[\n:,[{]|[-?] /g;
const COST_PER_NODE = 45;

/** Causes in plain words, for the errors that people make most. */
const CAUSES_BY_CODE: Record<string, string> = {
  TAB_AS_INDENT: 'Tab used for indentation',
  BAD_INDENT: 'Wrong indentation, or an unclosed bracket',
  BLOCK_AS_IMPLICIT_KEY: 'Wrong indentation, or a colon in an unquoted value',
  MULTILINE_IMPLICIT_KEY: 'Missing colon after the key',
};

function loadYaml(): typeof import('yaml') {
  return require('yaml') as typeof import('yaml');
}

function createLeaf(scalar: Scalar, path: string, text: string): JsonLeaf {
  const value = scalar.source ?? '';
  const [start, end] = scalar.range ?? [0, 0];
  const rawValue = text.slice(start, end).trimEnd();
  return {
    path,
    value: value.trimEnd(),
    rawValue: scalar.type?.startsWith('QUOTE') ? rawValue.slice(1, -1) : rawValue,
    isNumber: typeof scalar.value === 'number' && /^[\d.]+$/.test(value),
  };
}

/** Walks the syntax tree without following aliases, so nothing is expanded. */
function readContent(documents: Document[], text: string): YamlContent {
  const { isMap, isScalar, isSeq } = loadYaml();
  const leaves: JsonLeaf[] = [];
  const duplicatePaths: string[] = [];
  function visitNode(node: unknown, path: string): void {
    if (isScalar(node)) leaves.push(createLeaf(node, path, text));
    if (isSeq(node)) node.items.forEach((item, index) => visitNode(item, joinPath(path, index)));
    if (!isMap(node)) return;
    const keys = new Set<string>();
    for (const pair of node.items) {
      const key = isScalar(pair.key) ? pair.key.source : undefined;
      const childPath = joinPath(path, key ?? '?');
      if (key !== undefined && key !== '<<' && keys.has(key)) duplicatePaths.push(childPath);
      keys.add(key ?? '');
      visitNode(pair.value, childPath);
    }
  }
  documents.forEach(({ contents }, index) =>
    visitNode(contents, documents.length > 1 ? joinPath('', index) : ''),
  );

  const root = documents[0]?.contents;
  const rootType = isMap(root) ? 'mapping' : isSeq(root) ? 'list' : 'scalar';
  const rootSize = isMap(root) || isSeq(root) ? root.items.length : 0;
  return { documentCount: documents.length, rootType, rootSize, leaves, duplicatePaths };
}

/** The parser takes seconds to fail on thousands of open collections. */
function isNestedTooDeeply(text: string): boolean {
  let depth = 0;
  for (const bracket of text.match(/[[\]{}]/g) ?? []) {
    depth = Math.max(0, depth + ('[{'.includes(bracket) ? 1 : -1));
    if (depth > MAX_DEPTH) return true;
  }
  return text.includes('- '.repeat(MAX_DEPTH));
}

export function parseYamlDocuments(text: string, workBudget: WorkBudget): YamlResult {
  if (text.length > MAX_YAML_LENGTH) return createLengthLimit(MAX_YAML_LENGTH);
  if (isNestedTooDeeply(text)) return DEPTH_LIMIT;
  if (!workBudget.reserve((text.match(NODE_MARK)?.length ?? 0) * COST_PER_NODE)) return WORK_LIMIT;
  const { LineCounter, parseAllDocuments } = loadYaml();
  const lineCounter = new LineCounter();
  try {
    // The library's own check for duplicate keys takes quadratic time.
    const documents = parseAllDocuments(text, { lineCounter, prettyErrors: false, uniqueKeys: false });
    const [error] = documents.flatMap(({ errors }) => errors);
    if (!error) return { status: 'valid', content: readContent(documents, text) };
    if (error.code === 'RESOURCE_EXHAUSTION') return DEPTH_LIMIT;
    const { line, col: column } = lineCounter.linePos(error.pos[0]);
    // The part of a message after a colon quotes the input, which may be a secret.
    const [cause = ''] = (CAUSES_BY_CODE[error.code] ?? error.message).split(': ', 1);
    return { status: 'invalid', fault: { line, column, cause } };
  } catch (error) {
    // The parser is recursive, so deep nesting overflows the call stack.
    if (error instanceof RangeError) return DEPTH_LIMIT;
    throw error;
  }
}

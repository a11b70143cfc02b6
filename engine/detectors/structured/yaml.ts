import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { describeLeaves } from '@/engine/shared/members/jsonMembers';
import { createSuccess, createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { INLINE_ENCODING_KINDS } from './supersededKinds';
import { describeInvalidText, describeOversizedText } from './unparsedDocument';
import { parseYamlDocuments, type YamlContent } from './yamlDocument';

const YAML_START = /^(?:#|---|%YAML|(?:- +)?["']?[A-Za-z_.$][\w./$-]{0,100}["']?:\s)/;
const IGNORED_LINE = /^\s*(?:#|$)|^(?:---|%YAML)/;
const KEY_LINE = /^\s*(?:- +)?["']?[A-Za-z_.$][\w./$-]*["']?:(?:\s|$)/;
const LOWER_CASE_KEY_LINE = /^\s*(?:- +)?["']?[a-z_.$]/;
/** In a log or a chat, the same few names start line after line. */
const MAX_FLAT_REPEAT_COUNT = 1;
const DIAGNOSTIC_LINE = /^(?:error|warning|warn|fatal|hint|note|help|remote|usage): \S+ /;
/** Python blocks and CSS declarations. */
const CODE_START = /^(?:(?:try|else|finally):$|.*;$)/;
/** A tool's report in aligned columns, such as that of `kubectl describe`, is not meant to be YAML. */
const REPORT_START = /^[A-Z]\w*: {2,}\S/;
const SAMPLE_LENGTH = 4096;

/**
 * Almost any text is valid YAML, so the first lines must look like configuration: `nested` if keys contain
 * keys, `flat` for lower-case keys alone. "Note: call me" and "Shopping:\n- milk" are neither.
 */
function classifyLayout(text: string): 'nested' | 'flat' | null {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .split('\n')
    .filter((line) => !IGNORED_LINE.test(line));
  const [firstLine = ''] = lines;
  if (lines.length < 2 || !KEY_LINE.test(firstLine) || CODE_START.test(firstLine)) return null;
  const keyLines = lines.filter((line) => KEY_LINE.test(line));
  const hasLowerCaseKeys = keyLines.every((line) => LOWER_CASE_KEY_LINE.test(line));
  const hasNestedKeys = keyLines.some((line) => /^\s/.test(line));
  if (hasNestedKeys && (hasLowerCaseKeys || lines.some((line) => line.trimEnd().endsWith(':'))))
    return 'nested';

  if (keyLines.every((line) => DIAGNOSTIC_LINE.test(line))) return null;
  const hasOnlyKeysAndItems = lines.every((line) => KEY_LINE.test(line) || /^\s*- /.test(line));
  const hasEnoughKeys = keyLines.length > 1 || hasOnlyKeysAndItems;
  const hasConstantKeys = keyLines.every((line) => /^[A-Z\d]+_\w+:/.test(line));
  return hasEnoughKeys && (hasLowerCaseKeys || hasConstantKeys || text.startsWith('---')) ? 'flat' : null;
}

function describeRoot({ documentCount, rootType, rootSize, leaves }: YamlContent): string[] {
  if (documentCount > 1) return [formatCount(documentCount, 'document')];
  const [apiVersion, kind, name] = ['apiVersion', 'kind', 'metadata.name'].map(
    (path) => leaves.find((leaf) => leaf.path === path)?.value,
  );
  if (apiVersion && kind) return compact([`Kubernetes ${kind}`, name]);
  return [`${rootType} with ${formatCount(rootSize, rootType === 'list' ? 'item' : 'key')}`];
}

function describeValidContent(text: string, content: YamlContent): Detection {
  const [headline = '', ...details] = describeRoot(content);
  const [duplicatePath] = content.duplicatePaths;
  return {
    confidence: Confidence.likely,
    verdict: duplicatePath ? createWarning(`Duplicate key: ${duplicatePath}`) : createSuccess('Valid'),
    headline,
    details,
    fields: compact([createField('Text', text, { isContent: true })]),
    ...describeLeaves(content.leaves),
  };
}

function detectYaml(value: InputValue, { workBudget }: DetectOptions): Detection | null {
  if (typeof value !== 'string' || !YAML_START.test(value)) return null;
  const layout = classifyLayout(value);
  if (layout === null) return null;

  const result = parseYamlDocuments(value, workBudget);
  if (result.status === 'valid') {
    const isLog = layout === 'flat' && result.content.duplicatePaths.length > MAX_FLAT_REPEAT_COUNT;
    return isLog ? null : describeValidContent(value, result.content);
  }
  if (layout === 'flat' || REPORT_START.test(value)) return null;
  return result.status === 'invalid'
    ? describeInvalidText(value, 'text', result.fault, workBudget)
    : describeOversizedText(value, 'text', result, workBudget);
}

export const yamlDetector: Detector<'yaml'> = {
  kind: 'yaml',
  label: 'YAML',
  supersedes: INLINE_ENCODING_KINDS,
  detect: detectYaml,
};

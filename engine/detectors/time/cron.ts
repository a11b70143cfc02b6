import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createMember } from '@/engine/shared/members/members';
import { createError, createWarning } from '@/engine/shared/notices';
import { createTimeField } from '@/engine/shared/time/timeField';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { formatRelativeTime } from '@/utils/time';
import { describeSchedule, findNextRuns } from './cronSchedule';
import { type CronExpression, parseCronLine } from './cronSyntax';

const MAX_LENGTH = 1000;
/** croner searches centuries ahead for a date such as 31 February. */
const FAILED_SEARCH_COST = 18_000;
const RUN_LABELS = ['Next run', '2nd run', '3rd run', '4th run', '5th run'];
const START_PATTERN = /^(?:[\d*@]|H[ /(]|cron\(|(?:CRON_)?TZ=)/;
/** `2 * 3 * 4` is a valid schedule, but more often arithmetic. */
const PRODUCT_PATTERN = /^\d+ \* \d+ \* \d+(?: |$)/;
const REBOOT_PATTERN = /^@reboot(?:[ \t]+(\S.*))?$/;
/** The fixed interval of Go's cron libraries and Kubernetes. */
const INTERVAL_PATTERN = /^@every ((?:\d{1,6}(?:\.\d{1,6})?[hms]){1,3})$/;

function createRunsVerdict(runs: Date[] | null): Notice | undefined {
  if (runs === null) return createWarning('Next runs unknown');
  return runs.length === 0 ? createWarning('Never runs') : undefined;
}

function describeCommand(command: string): Pick<Detection, 'fields' | 'nestedValues'> {
  return {
    fields: compact([createInspectableField('Command', command)]),
    nestedValues: [createMember('command', command)],
  };
}

/** Plain numbers, and lists of scores or fractions, also fit the syntax of a schedule. */
function isNumberList({ fields }: CronExpression): boolean {
  const hasOperator = /[*?]|\w[/#-]\w/.test(fields.join(' '));
  return !hasOperator || fields.every((field) => /^\d+[/-]\d+$/.test(field));
}

/** Describes the macros that have no calendar schedule. */
function describeEventMacro(text: string): Detection | null {
  const interval = INTERVAL_PATTERN.exec(text)?.[1];
  if (interval !== undefined) {
    const fields = compact([createField('Interval', interval)]);
    return { confidence: Confidence.likely, headline: `Every ${interval}`, fields };
  }
  const match = REBOOT_PATTERN.exec(text);
  return (
    match && { confidence: Confidence.likely, headline: 'At startup', ...describeCommand(match[1] ?? '') }
  );
}

function describeRuns(
  expression: CronExpression,
  options: DetectOptions,
): Pick<Detection, 'verdict' | 'details' | 'fields'> {
  if (expression.dialect === 'Jenkins') {
    const note = 'Jenkins picks each H from the job’s name. The earliest choice is shown.';
    return { details: ['offset by Jenkins'], fields: compact([createField('Run times', note)]) };
  }
  const runs = findNextRuns(expression, RUN_LABELS.length, options);
  if (runs?.length === 0) options.workBudget.charge(FAILED_SEARCH_COST);
  return {
    verdict: createRunsVerdict(runs),
    details: runs?.[0] ? [`next ${formatRelativeTime(runs[0], options.now)}`] : [],
    fields: compact([
      ...RUN_LABELS.map((label, index) => createTimeField(label, runs?.[index], options)),
      createField('Read in', expression.zoneName ?? (options.timeZone === 'utc' ? 'UTC' : 'Local time')),
    ]),
  };
}

function detectCron(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH) return null;
  if (!START_PATTERN.test(value)) return null;
  const expression = parseCronLine(value);
  if (expression === null) return describeEventMacro(value);
  if (isNumberList(expression)) return null;
  const isProduct = PRODUCT_PATTERN.test(value);
  if (isProduct && expression.command !== '') return null;

  const schedule = describeSchedule(expression);
  const formatField = createField('Format', expression.dialect);
  if ('fault' in schedule) {
    if (expression.fields.filter((field) => field === '*').length < 2) return null;
    return {
      confidence: Confidence.possible,
      verdict: createError('Invalid schedule'),
      headline: schedule.fault,
      fields: compact([formatField]),
    };
  }

  const runs = describeRuns(expression, options);
  const { fields, nestedValues } = describeCommand(expression.command);
  return {
    confidence: isProduct ? Confidence.possible : Confidence.certain,
    verdict: runs.verdict,
    headline: schedule.description,
    details: runs.details,
    fields: compact([createField('Schedule', schedule.description), ...runs.fields, formatField, ...fields]),
    nestedValues,
  };
}

export const cronDetector: Detector<'cron'> = { kind: 'cron', label: 'Cron schedule', detect: detectCron };

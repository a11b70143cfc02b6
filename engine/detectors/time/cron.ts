import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createMember } from '@/engine/shared/members';
import { createError, createWarning } from '@/engine/shared/notices';
import { createTimeField } from '@/engine/shared/timeField';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { formatRelativeTime } from '@/utils/time';
import { type CronExpression, findMalformedField, parseCronLine } from './cronSyntax';

const MAX_LENGTH = 1000;
const RUN_LABELS = ['Next run', '2nd run', '3rd run', '4th run', '5th run'];
const START_PATTERN = /^(?:[\d*@]|cron\()/;
/** `2 * 3 * 4` is a valid schedule, but more often arithmetic. */
const PRODUCT_PATTERN = /^\d+ \* \d+ \* \d+(?: |$)/;
const REBOOT_PATTERN = /^@reboot(?:[ \t]+(\S.*))?$/;

function hasOneBasedWeekdays({ dialect }: CronExpression): boolean {
  return dialect === 'Quartz' || dialect === 'Amazon EventBridge';
}

/** Vixie cron requires both day fields to match if either starts with an asterisk; otherwise one suffices. */
function requiresBothDayFields({ dialect, fields }: CronExpression): boolean {
  const [, , dayOfMonth = '', , dayOfWeek = ''] = fields;
  return dialect === 'Unix' && (dayOfMonth.startsWith('*') || dayOfWeek.startsWith('*'));
}

function describeSchedule(expression: CronExpression): { description: string } | { fault: string } {
  // cronstrue checks ranges but not syntax, and would describe a malformed field as "undefined".
  const malformedField = findMalformedField(expression);
  if (malformedField !== undefined) return { fault: `“${malformedField}” is not a valid field` };

  const { default: cronstrue } = require('cronstrue') as typeof import('cronstrue');
  try {
    // The concise mode builds a `\p{L}` expression at run time, which older Hermes versions reject.
    const verboseDescription = cronstrue.toString(expression.fields.join(' '), {
      verbose: true,
      use24HourTimeFormat: true,
      dayOfWeekStartIndexZero: !hasOneBasedWeekdays(expression),
      logicalAndDayFields: requiresBothDayFields(expression),
    });
    const isSingleTime = /^At \d\d:/.test(verboseDescription);
    const redundantPhrases = isSingleTime ? /, every day(?=,)/ : /, every (?:minute|hour|day)(?=,|$)/g;
    return { description: verboseDescription.replace(redundantPhrases, '') };
  } catch (error) {
    // cronstrue throws a string such as "Error: minutes part must be >= 0 and <= 59".
    const message = String(error).replace(/^Error: /, '');
    return { fault: message.charAt(0).toUpperCase() + message.slice(1) };
  }
}

/** Null if croner does not support the expression, such as Quartz's `L-2` or a descending range. */
function findNextRuns(expression: CronExpression, { now, timeZone }: DetectOptions): Date[] | null {
  const { Cron } = require('croner') as typeof import('croner');
  try {
    return new Cron(expression.fields.join(' '), {
      utcOffset: timeZone === 'utc' ? 0 : undefined,
      alternativeWeekdays: hasOneBasedWeekdays(expression),
      domAndDow: requiresBothDayFields(expression),
      sloppyRanges: true,
    }).nextRuns(RUN_LABELS.length, now);
  } catch {
    return null;
  }
}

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

function detectCron(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH) return null;
  if (!START_PATTERN.test(value) || value.includes('\n')) return null;
  const rebootMatch = REBOOT_PATTERN.exec(value);
  if (rebootMatch) {
    return {
      confidence: Confidence.likely,
      headline: 'At startup',
      ...describeCommand(rebootMatch[1] ?? ''),
    };
  }

  const expression = parseCronLine(value);
  // A list of plain numbers is no evidence for a schedule.
  if (expression === null || !/[*?]|\w[/-]\w/.test(expression.fields.join(' '))) return null;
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

  const runs = findNextRuns(expression, options);
  const { fields, nestedValues } = describeCommand(expression.command);
  return {
    confidence: runs === null || isProduct ? Confidence.possible : Confidence.certain,
    verdict: createRunsVerdict(runs),
    headline: schedule.description,
    details: runs?.[0] ? [`next ${formatRelativeTime(runs[0], options.now)}`] : [],
    fields: compact([
      createField('Schedule', schedule.description),
      ...RUN_LABELS.map((label, index) => createTimeField(label, runs?.[index], options)),
      createField('Read in', options.timeZone === 'utc' ? 'UTC' : 'Local time'),
      formatField,
      ...fields,
    ]),
    nestedValues,
  };
}

export const cronDetector: Detector<'cron'> = { kind: 'cron', label: 'Cron schedule', detect: detectCron };

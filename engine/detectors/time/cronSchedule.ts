import type { DetectOptions } from '@/engine/detector';
import { type CronExpression, findMalformedField } from './cronSyntax';

function hasOneBasedWeekdays({ dialect }: CronExpression): boolean {
  return dialect === 'Quartz' || dialect === 'Amazon EventBridge';
}

/** Vixie cron requires both day fields to match if either starts with an asterisk; otherwise one suffices. Jenkins always does. */
function requiresBothDayFields({ dialect, fields }: CronExpression): boolean {
  const [, , dayOfMonth = '', , dayOfWeek = ''] = fields;
  if (dialect === 'Jenkins') return true;
  return dialect === 'Unix' && (dayOfMonth.startsWith('*') || dayOfWeek.startsWith('*'));
}

export function describeSchedule(expression: CronExpression): { description: string } | { fault: string } {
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

/** Null if croner does not support the expression: Quartz's `L-2`, a descending range or an unknown zone. */
export function findNextRuns(
  expression: CronExpression,
  runCount: number,
  { now, timeZone }: DetectOptions,
): Date[] | null {
  const { Cron } = require('croner') as typeof import('croner');
  try {
    return new Cron(expression.fields.join(' '), {
      timezone: expression.zoneName,
      utcOffset: timeZone === 'utc' && expression.zoneName === undefined ? 0 : undefined,
      alternativeWeekdays: hasOneBasedWeekdays(expression),
      domAndDow: requiresBothDayFields(expression),
      sloppyRanges: true,
    }).nextRuns(runCount, now);
  } catch {
    return null;
  }
}

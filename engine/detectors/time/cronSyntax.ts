/** Quartz and EventBridge number the weekdays from 1 for Sunday; the others from 0. */
type CronDialect =
  'Unix' | 'Unix with seconds' | 'Unix with year' | 'Jenkins' | 'Quartz' | 'Amazon EventBridge';

export type CronExpression = {
  dialect: CronDialect;
  /** Five fields from the minute, or six or seven from the second. */
  fields: string[];
  /** What follows the schedule in a crontab line. */
  command: string;
  /** The IANA time zone in a `CRON_TZ=` or `TZ=` prefix. */
  zoneName?: string;
};

const UNIX_FIELD_COUNT = 5;
const MAX_FIELD_COUNT = 7;
const FIELD_PATTERN =
  /^(?:[\d*?,/#LW-]|JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC|SUN|MON|TUE|WED|THU|FRI|SAT){1,200}$/i;
const VALUE = String.raw`(?:\d{1,4}|[A-Z]{3})`;
/** One item of a list: `?`, a value or range with an optional step, or a Quartz calendar modifier. */
const ITEM_PATTERN = new RegExp(
  String.raw`^(?:\?|(?:\*|${VALUE}(?:-${VALUE})?)(?:/0?[1-9]\d*)?|${VALUE}(?:[LW]|#[1-5L])|L(?:W|-\d\d?)?)$`,
  'i',
);
const EVENTBRIDGE_WRAPPER = /^cron\((.+)\)$/;
const ZONE_PREFIX = /^(?:CRON_)?TZ=([\w/+-]{1,40})\s+/;
/** Jenkins replaces `H`, `H(0-29)` or `H/15` with a hash of the job's name. */
const HASH_PATTERN = /^H(?:\((\d\d?)-(\d\d?)\))?(\/\d\d?)?$/;
const FIRST_VALUES_BY_FIELD_INDEX = ['0', '0', '1', '1', '0'];

const EXPANSIONS_BY_MACRO: Record<string, string> = {
  '@yearly': '0 0 1 1 *',
  '@annually': '0 0 1 1 *',
  '@monthly': '0 0 1 * *',
  '@weekly': '0 0 * * 0',
  '@daily': '0 0 * * *',
  '@midnight': '0 0 * * *',
  '@hourly': '0 * * * *',
};

/** Quartz and EventBridge require `?` in one of the two day fields, whose indexes differ between them. */
function identifyDialect(fields: string[]): CronDialect {
  if (fields.length === UNIX_FIELD_COUNT) return 'Unix';
  if (fields.length === 6 && (fields[2] === '?' || fields[4] === '?')) return 'Amazon EventBridge';
  if (fields.length === 6 && /^\d{4}/.test(fields[5] ?? '')) return 'Unix with year';
  const hasWeekdayZero = /\b0/.test(fields[5] ?? '');
  return fields.includes('?') && !hasWeekdayZero ? 'Quartz' : 'Unix with seconds';
}

export function findMalformedField({ fields }: CronExpression): string | undefined {
  return fields.find((field) => !field.split(',').every((item) => ITEM_PATTERN.test(item)));
}

/** Replaces a Jenkins hash with the earliest value that it can take. */
function resolveHash(field: string, fieldIndex: number): string {
  const match = HASH_PATTERN.exec(field);
  if (match === null) return field;
  const [, first, last, step] = match;
  if (step === undefined) return first ?? FIRST_VALUES_BY_FIELD_INDEX[fieldIndex] ?? field;
  return first === undefined ? `*${step}` : `${first}-${last}${step}`;
}

function parseSchedule(line: string): CronExpression | null {
  const text = line
    .replace(EVENTBRIDGE_WRAPPER, '$1')
    .replace(/^@[a-z]+/, (macro) => EXPANSIONS_BY_MACRO[macro] ?? macro);
  const words = text.split(/[ \t]+/, MAX_FIELD_COUNT + 1);
  if (words.length < UNIX_FIELD_COUNT) return null;
  if (words.length === UNIX_FIELD_COUNT && words.some((word) => HASH_PATTERN.test(word))) {
    const fields = words.map(resolveHash);
    return fields.every((field) => FIELD_PATTERN.test(field))
      ? { dialect: 'Jenkins', fields, command: '' }
      : null;
  }
  const commandIndex = words.findIndex((word) => !FIELD_PATTERN.test(word));

  if (commandIndex === UNIX_FIELD_COUNT) {
    const command = text.replace(/^(?:\S+[ \t]+){5}/, '');
    return { dialect: 'Unix', fields: words.slice(0, UNIX_FIELD_COUNT), command };
  }
  if (commandIndex !== -1 || words.length > MAX_FIELD_COUNT) return null;
  const dialect = identifyDialect(words);
  const endsWithYear = dialect === 'Amazon EventBridge' || dialect === 'Unix with year';
  return { dialect, fields: endsWithYear ? ['0', ...words] : words, command: '' };
}

/** Splits `text` into its zone, schedule and command. Null unless it is one schedule in cron syntax. */
export function parseCronLine(text: string): CronExpression | null {
  const [prefix = '', zoneName] = ZONE_PREFIX.exec(text) ?? [];
  const line = text.slice(prefix.length);
  const expression = line.includes('\n') ? null : parseSchedule(line);
  return expression && { ...expression, zoneName };
}

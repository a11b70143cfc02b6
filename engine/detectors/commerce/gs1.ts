import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createError, createWarning } from '@/engine/shared/notices';
import { SHORT_DATE_PATTERN } from '@/engine/shared/time/timeSummary';
import { describeValidity } from '@/engine/shared/time/validity';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { formatInTimeZone } from '@/utils/time';
import { hasValidGs1CheckDigit } from './checkDigits';
import { type Gs1Element, parseGs1Message } from './gs1Syntax';

/** An element has at least three characters, which bounds the count of fields. */
const MAX_LENGTH = 400;
const START_PATTERN = /^(?:\(\d{2,4}\)|\][CdQe]\d|\x1d|0[0-2]\d{14}|(?:http|HTTP)\S*\/01\/\d{14})/;
const EXPIRY_CODE = '17';

/** YYMMDD, from 49 years before `now` to 50 after it. Day 00 means the last day of the month. */
function parseDate(data: string, now: Date): Date | null {
  const [, shortYear, month = 0, day = 0] = /^(\d\d)(\d\d)(\d\d)$/.exec(data)?.map(Number) ?? [];
  if (shortYear === undefined) return null;
  const lastYear = now.getUTCFullYear() + 50;
  const year = lastYear - ((lastYear - shortYear) % 100);
  const date = new Date(day === 0 ? Date.UTC(year, month, 0) : Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date : null;
}

function findFault({ identifier, data }: Gs1Element, now: Date): string | null {
  const { label, length, type } = identifier;
  if (length !== undefined && data.length !== length) {
    return `${label} has ${formatCount(data.length, 'character')} instead of ${length}`;
  }
  if (type === 'key' && !hasValidGs1CheckDigit(data)) return 'Invalid checksum';
  return type === 'date' && parseDate(data, now) === null ? `${label} is not a real date` : null;
}

function createElementField({ identifier, data }: Gs1Element, now: Date): Field | null {
  const { code, type } = identifier;
  const label = `${identifier.label} (${code})`;
  const date = type === 'date' ? parseDate(data, now) : null;
  if (date) {
    return createField(label, formatInTimeZone(date, 'utc', 'yyyy-MM-dd'), {
      displayText: formatInTimeZone(date, 'utc', SHORT_DATE_PATTERN),
    });
  }
  if (type === 'decimal' && /^\d+$/.test(data)) {
    const decimalCount = Number(code.slice(-1));
    return createField(label, (Number(data) / 10 ** decimalCount).toFixed(decimalCount));
  }
  return createField(label, data, { inspectable: code === '01' || code === '02' });
}

/** An item is usable through its expiry date, so it expires at the next midnight in the chosen zone. */
function findExpiryTime(elements: Gs1Element[], { now, timeZone }: DetectOptions): Date | null {
  const date = parseDate(elements.find(({ identifier }) => identifier.code === EXPIRY_CODE)?.data ?? '', now);
  if (date === null) return null;
  const nextDay = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate() + 1] as const;
  return timeZone === 'utc' ? new Date(Date.UTC(...nextDay)) : new Date(...nextDay);
}

function detectGs1(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH || !START_PATTERN.test(value)) return null;
  const message = parseGs1Message(value);
  if (message === null) return null;

  const { elements, unparsedText, isMarked } = message;
  const { now } = options;
  const faults = [...new Set(compact(elements.map((element) => findFault(element, now))))].map(createError);
  if (!isMarked && faults.length > 0) return null;
  const [headline = '', ...details] = elements.slice(0, 2).map((element) => {
    const field = createElementField(element, now);
    return `${element.identifier.label} ${field?.displayText ?? field?.value ?? ''}`;
  });
  return {
    confidence: isMarked ? Confidence.certain : Confidence.likely,
    verdict: faults[0] ?? describeValidity({ expiresAt: findExpiryTime(elements, options) }, now).verdict,
    headline,
    details: elements[1]?.identifier.code === EXPIRY_CODE ? [] : details,
    fields: compact([
      ...elements.map((element) => createElementField(element, now)),
      createField('Unread data', unparsedText),
    ]),
    notices: compact([
      ...faults.slice(1),
      unparsedText !== '' && createWarning('The code ends with data that has no known identifier'),
    ]),
  };
}

export const gs1Detector: Detector<'gs1'> = { kind: 'gs1', label: 'GS1 barcode', detect: detectGs1 };

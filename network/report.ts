import * as v from 'valibot';
import type { LookupReport, ReportField } from '@/types/action';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';

/** What one kind of lookup returns. With `errorMessage`, the lookup failed after finding the rest. */
export type Findings = Partial<Pick<LookupReport, 'headline' | 'detail' | 'notices'>> & {
  fields: ReportField[];
  errorMessage?: string;
};

const MAX_FIELD_COUNT = 200;

/** In UTF-16 code units of JSON, so at most 300 KB. Android cannot read a stored row above 2 MB. */
const MAX_FIELDS_LENGTH = 100_000;

const REPORT_SCHEMA: v.GenericSchema<LookupReport> = v.object({
  headline: v.nullable(v.string()),
  detail: v.nullable(v.string()),
  notices: v.array(v.object({ severity: v.picklist(['error', 'warning', 'success']), message: v.string() })),
  fields: v.array(
    v.object({
      label: v.string(),
      value: v.string(),
      inspectable: v.boolean(),
      displayText: v.optional(v.string()),
      isTime: v.optional(v.boolean()),
    }),
  ),
  durationMilliseconds: v.number(),
});

function limitFields(fields: ReportField[]): ReportField[] {
  let remainingLength = MAX_FIELDS_LENGTH;
  return fields.slice(0, MAX_FIELD_COUNT).filter((field) => {
    const { length } = JSON.stringify(field);
    if (length > remainingLength) return false;
    remainingLength -= length;
    return true;
  });
}

/** Builds a report that is small enough to store, and says so if values were left out. */
export function createReport(findings: Findings, durationMilliseconds: number): LookupReport {
  const { headline = null, detail = null, notices = [] } = findings;
  const fields = limitFields(findings.fields);
  const omittedCount = findings.fields.length - fields.length;
  const limitMessage = `The answer is very large. Left out: ${formatCount(omittedCount, 'value')}.`;
  return {
    headline,
    detail,
    notices: compact([...notices, omittedCount > 0 && { severity: 'warning', message: limitMessage }]),
    fields,
    durationMilliseconds,
  };
}

/** Returns the report in a stored `payload`, or null if it is absent or corrupt. */
export function parseReport(payload: unknown): LookupReport | null {
  const result = v.safeParse(REPORT_SCHEMA, payload);
  return result.success ? result.output : null;
}

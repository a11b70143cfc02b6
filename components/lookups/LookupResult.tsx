import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { NoticeLine } from '@/components/base/NoticeLine';
import { useSettings } from '@/contexts/SettingsContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { parseReport } from '@/network/report';
import type { ActionResult } from '@/types/action';
import { compact } from '@/utils/compact';
import { sanitizeDisplayText } from '@/utils/displayText';
import { formatInteger } from '@/utils/format';
import { SPACING } from '@/utils/theme';
import { formatDateTime } from '@/utils/time';
import { ReportFields } from './ReportFields';

type LookupResultProps = { result: ActionResult; secrets: readonly string[] };

const DAMAGED_RESULT_MESSAGE = 'The saved result could not be read. Run the lookup again.';

/** An older result comes from history, and is not announced. */
const MAX_ANNOUNCED_AGE_MILLISECONDS = 2000;

export function LookupResult({ result, secrets }: LookupResultProps): ReactElement {
  const { tz } = useSettings().settings;
  const [now] = useState(() => new Date());
  const report = parseReport(result.payload);
  const errorMessage = result.errorMessage ?? (report === null ? DAMAGED_RESULT_MESSAGE : null);
  const completionTime = Date.parse(result.completedAt ?? '');
  const isNew = now.getTime() - completionTime < MAX_ANNOUNCED_AGE_MILLISECONDS;
  useAnnouncement(isNew ? (errorMessage ?? report?.headline ?? 'Answered') : null);

  const timeText = Number.isNaN(completionTime) ? '' : formatDateTime(new Date(completionTime), tz);
  const timestampLine = compact([
    errorMessage === null ? `Answered ${timeText}` : timeText,
    errorMessage === null && report !== null && `${formatInteger(report.durationMilliseconds)} ms`,
  ]).join(' · ');

  return (
    <View style={styles.result}>
      {errorMessage !== null && <AppText color="error">{sanitizeDisplayText(errorMessage)}</AppText>}
      {report?.headline ? (
        <AppText role="heading" size="row">
          {sanitizeDisplayText(report.headline)}
        </AppText>
      ) : null}
      {report?.detail ? (
        <AppText size="value" color="secondary">
          {sanitizeDisplayText(report.detail)}
        </AppText>
      ) : null}
      <AppText size="label" color="secondary">
        {timestampLine}
      </AppText>
      {report?.notices.map((notice, index) => (
        <NoticeLine key={index} {...notice} />
      ))}
      {report !== null && report.fields.length > 0 && (
        <ReportFields fields={report.fields} inspectionId={result.inspectionId} secrets={secrets} now={now} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { paddingTop: 12, paddingBottom: SPACING.tiny },
});

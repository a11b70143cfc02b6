import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/base/LinkButton';
import { FieldRow } from '@/components/card/FieldRow';
import { useSettings } from '@/contexts/SettingsContext';
import { createDate } from '@/engine/shared/time/timeField';
import type { ReportField } from '@/types/action';
import type { Field } from '@/types/field';
import { SPACING } from '@/utils/theme';
import { formatTimeDisplayText } from '@/utils/time';

type ReportFieldsProps = {
  fields: ReportField[];
  inspectionId: string;
  secrets: readonly string[];
  now: Date;
};

const COLLAPSED_FIELD_COUNT = 12;

export function ReportFields({ fields, inspectionId, secrets, now }: ReportFieldsProps): ReactElement {
  const { tz } = useSettings().settings;
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFields = isExpanded ? fields : fields.slice(0, COLLAPSED_FIELD_COUNT);
  const hiddenCount = fields.length - visibleFields.length;

  function getDisplayField(field: ReportField): Field {
    const date = field.isTime ? createDate(Date.parse(field.value)) : null;
    return date === null ? field : { ...field, displayText: formatTimeDisplayText(date, now, tz) };
  }

  return (
    <View style={styles.fields}>
      {visibleFields.map((field, index) => (
        <FieldRow key={index} field={getDisplayField(field)} inspectionId={inspectionId} secrets={secrets} />
      ))}
      {hiddenCount > 0 && (
        <LinkButton label={`Show ${hiddenCount} more`} size="value" onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { marginTop: SPACING.small },
});

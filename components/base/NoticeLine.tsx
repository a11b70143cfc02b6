import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Notice, Severity } from '@/types/notice';
import { sanitizeDisplayText } from '@/utils/displayText';
import { SPACING } from '@/utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS_BY_SEVERITY: Record<Severity, IconName> = {
  error: 'error-outline',
  warning: 'warning-amber',
  success: 'check',
};

export function NoticeLine({ severity, message }: Notice): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={ICONS_BY_SEVERITY[severity]} size="small" color={severity} />
      <AppText size="value" color={severity} style={styles.message}>
        {sanitizeDisplayText(message)}
      </AppText>
    </View>
  );
}

/** An error that follows a user's action. Screen readers announce it when it appears. */
export function ErrorLine({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return <NoticeLine severity="error" message={message} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.small, marginTop: SPACING.small },
  message: { flex: 1 },
});

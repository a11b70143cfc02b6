import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { useSettings } from '@/contexts/SettingsContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { TRIAL_DAY_COUNT } from '@/storage/entitlement/access';
import type { Access } from '@/types/entitlement';
import type { TimeZone } from '@/types/settings';
import { formatCount } from '@/utils/format';
import { SPACING } from '@/utils/theme';
import { formatInTimeZone } from '@/utils/time';

type StatusDescription = { headline: string; caption: string; remainingDayCount?: number };

function describeAccess(access: Access, timeZone: TimeZone): StatusDescription {
  switch (access.status) {
    case 'notStarted':
      return {
        headline: `${TRIAL_DAY_COUNT} days free`,
        caption: 'Your trial starts with your first lookup',
        remainingDayCount: TRIAL_DAY_COUNT,
      };
    case 'trial':
      return {
        headline: `${formatCount(access.remainingDayCount, 'day')} left`,
        caption: `Your trial ends on ${formatInTimeZone(access.endsAt, timeZone, 'd MMMM')}`,
        remainingDayCount: access.remainingDayCount,
      };
    case 'expired':
      return {
        headline: 'Trial ended',
        caption: `Lookups locked since ${formatInTimeZone(access.endsAt, timeZone, 'd MMMM y')}`,
        remainingDayCount: 0,
      };
    case 'purchased':
      return { headline: 'You have Pro', caption: 'Every lookup is unlocked. Thank you.' };
    case 'unreadable':
      return {
        headline: 'Status unavailable',
        caption:
          'Your Pro status could not be read, and has not been changed. If you bought Pro, tap Restore.',
      };
  }
}

/** The trial or the purchase in large text, with one segment for each day of the trial. */
export function AccessStatus({ access }: { access: Access }): ReactElement {
  const { colors } = useTheme();
  const { headline, caption, remainingDayCount } = describeAccess(access, useSettings().settings.tz);
  useAnnouncement(headline);

  return (
    <View style={styles.status}>
      <AppText role="heading" size="action">
        {headline}
      </AppText>
      {remainingDayCount !== undefined && (
        <View aria-hidden style={styles.days}>
          {Array.from({ length: TRIAL_DAY_COUNT }, (_, index) => (
            <View
              key={index}
              style={[
                styles.day,
                { backgroundColor: index < remainingDayCount ? colors.text : colors.divider },
              ]}
            />
          ))}
        </View>
      )}
      <AppText size="label" color="secondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.small },
  days: { flexDirection: 'row', gap: SPACING.tiny, marginTop: SPACING.tiny },
  day: { flex: 1, height: 6 },
});

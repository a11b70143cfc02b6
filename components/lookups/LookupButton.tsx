import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { TouchTarget } from '@/components/base/TouchTarget';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/utils/theme';

type LookupButtonProps = {
  label: string;
  /** The host that receives the request. */
  host: string;
  isLocked: boolean;
  isPending: boolean;
  onPress: () => void;
};

export function LookupButton({ label, host, isLocked, isPending, onPress }: LookupButtonProps): ReactElement {
  const { colors } = useTheme();
  const hostText = isPending ? `Waiting for ${host}…` : host;
  const idleIconName = isLocked ? 'lock' : 'language';
  useAnnouncement(isPending ? hostText : null);

  return (
    <TouchTarget
      aria-label={`${label}, ${hostText}${isLocked ? ', locked, opens Pro' : ''}`}
      aria-busy={isPending}
      disabled={isPending}
      onPress={onPress}
      style={[styles.button, { borderColor: colors.text }]}
    >
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        <AppText size="label" color={isPending ? 'text' : 'secondary'}>
          {hostText}
        </AppText>
      </View>
      <Icon name={isPending ? 'hourglass-empty' : idleIconName} size="small" />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
});

import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { TextRow } from '@/components/base/TextRow';
import { SaveFailureNotice } from '@/components/history/SaveFailureNotice';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { SettingsFailureNotice } from '@/components/settings/SettingsFailureNotice';
import { ToggleRow } from '@/components/settings/ToggleRow';
import {
  APPEARANCE_LABELS,
  formatHistoryLimit,
  formatResolver,
  TIME_ZONE_LABELS,
} from '@/components/settings/settingLabels';
import { useSettings } from '@/contexts/SettingsContext';
import { useRetentionChange } from '@/hooks/history/useRetentionChange';
import { useEntitlementLabel } from '@/hooks/lookups/useEntitlementLabel';
import { HISTORY_BUDGET_MEGABYTES } from '@/storage/history/retention';
import { SPACING } from '@/utils/theme';

export default function SettingsScreen(): ReactElement {
  const { settings, updateSettings } = useSettings();
  const { needsConfirmation, applyChanges } = useRetentionChange();
  const entitlementLabel = useEntitlementLabel();

  function toggleHistory(historyEnabled: boolean): void {
    if (needsConfirmation({ historyEnabled })) router.push('/settings/confirm-history-off');
    else void applyChanges({ historyEnabled });
  }

  return (
    <ScreenLayout title="Settings" isTab>
      <ScrollContent>
        <SettingsFailureNotice />
        <SaveFailureNotice />
        <TextRow label="Pro" text={entitlementLabel} onPress={() => router.push('/pro')} />
        <ToggleRow label="Keep history" isOn={settings.historyEnabled} onChange={toggleHistory} />
        <TextRow
          label={`History limit · ${HISTORY_BUDGET_MEGABYTES} MB at most`}
          text={formatHistoryLimit(settings.historyLimit)}
          onPress={() => router.push('/settings/history-limit')}
        />
        <ToggleRow
          label="Read clipboard on open"
          isOn={settings.autoReadClipboard}
          onChange={(autoReadClipboard) => updateSettings({ autoReadClipboard })}
        />
        <TextRow
          label="DNS resolver"
          text={formatResolver(settings)}
          onPress={() => router.push('/settings/resolver')}
        />
        <TextRow
          label="Timestamps"
          text={TIME_ZONE_LABELS[settings.tz]}
          onPress={() => router.push('/settings/time-zone')}
        />
        <TextRow
          label="Appearance"
          text={APPEARANCE_LABELS[settings.appearance]}
          onPress={() => router.push('/settings/appearance')}
        />
        <TextRow text="About privacy" onPress={() => router.push('/settings/privacy')} />
        <TextRow text="Licences and data" onPress={() => router.push('/settings/licenses')} />
        <AppText size="label" color="secondary" style={styles.version}>
          Version {Constants.expoConfig?.version}
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: SPACING.medium },
});

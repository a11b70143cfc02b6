import type { ReactElement } from 'react';
import { OptionScreen } from '@/components/settings/OptionScreen';
import { TIME_ZONE_LABELS } from '@/components/settings/settingLabels';
import { useSettings } from '@/contexts/SettingsContext';
import { goBack } from '@/hooks/navigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { TIME_ZONES } from '@/types/settings';
import { formatDateTime } from '@/utils/time';

export default function TimeZoneScreen(): ReactElement {
  const { settings, updateSettings } = useSettings();
  const now = useCurrentTime();
  return (
    <OptionScreen
      title="Timestamps"
      options={TIME_ZONES.map((value) => ({
        value,
        label: TIME_ZONE_LABELS[value],
        description: formatDateTime(now, value),
      }))}
      selectedValue={settings.tz}
      note="This applies to the times in cards and lookup results. History always uses local time."
      onSelect={(tz) => {
        updateSettings({ tz });
        goBack();
      }}
    />
  );
}

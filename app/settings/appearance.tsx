import type { ReactElement } from 'react';
import { OptionScreen } from '@/components/settings/OptionScreen';
import { APPEARANCE_LABELS } from '@/components/settings/settingLabels';
import { useSettings } from '@/contexts/SettingsContext';
import { goBack } from '@/hooks/navigation';
import { APPEARANCES } from '@/types/settings';

export default function AppearanceScreen(): ReactElement {
  const { settings, updateSettings } = useSettings();
  return (
    <OptionScreen
      title="Appearance"
      options={APPEARANCES.map((value) => ({ value, label: APPEARANCE_LABELS[value] }))}
      selectedValue={settings.appearance}
      note="System follows the phone’s own light or dark setting."
      onSelect={(appearance) => {
        updateSettings({ appearance });
        goBack();
      }}
    />
  );
}

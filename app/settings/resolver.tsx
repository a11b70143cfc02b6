import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OptionScreen } from '@/components/settings/OptionScreen';
import { useSettings } from '@/contexts/SettingsContext';
import { goBack } from '@/hooks/navigation';
import type { Settings } from '@/types/settings';
import { DEFAULT_RESOLVER_URL, getResolverHost } from '@/utils/resolver';

export default function ResolverScreen(): ReactElement {
  const { settings, updateSettings } = useSettings();

  function selectResolver(resolver: Settings['resolver']): void {
    if (resolver === 'doh') {
      router.push('/settings/custom-resolver');
    } else {
      updateSettings({ resolver });
      goBack();
    }
  }

  return (
    <OptionScreen
      title="DNS resolver"
      options={[
        { value: 'system', label: 'Default', description: getResolverHost(DEFAULT_RESOLVER_URL) },
        { value: 'doh', label: 'Custom', description: settings.dohUrl ?? 'Your own DNS-over-HTTPS address' },
      ]}
      selectedValue={settings.resolver}
      note="The resolver sees the names and addresses that you look up. Nothing is sent until you tap a lookup."
      onSelect={selectResolver}
    />
  );
}

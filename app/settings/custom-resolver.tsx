import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { ErrorLine } from '@/components/base/NoticeLine';
import { TextButton } from '@/components/base/TextButton';
import { UnderlinedInput } from '@/components/base/UnderlinedInput';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useSettings } from '@/contexts/SettingsContext';
import { validateResolverUrl } from '@/utils/resolver';
import { SPACING } from '@/utils/theme';

const FIELD_LABEL = 'DNS-over-HTTPS address';

export default function CustomResolverScreen(): ReactElement {
  const { settings, updateSettings } = useSettings();
  const [address, setAddress] = useState(settings.dohUrl ?? '');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeAddress(text: string): void {
    setAddress(text);
    setErrorMessage(null);
  }

  function saveAddress(): void {
    const result = validateResolverUrl(address);
    setErrorMessage(result.errorMessage);
    if (result.url === null) return;
    updateSettings({ resolver: 'doh', dohUrl: result.url });
    router.dismissTo('/settings');
  }

  return (
    <ScreenLayout title="Custom resolver" footer={<TextButton label="Save" onPress={saveAddress} />}>
      <ScrollContent>
        <AppText size="label" color="secondary" aria-hidden>
          {FIELD_LABEL}
        </AppText>
        <UnderlinedInput
          label={FIELD_LABEL}
          placeholder="https://"
          value={address}
          onChangeText={changeAddress}
          onSubmitEditing={saveAddress}
          keyboardType="url"
          returnKeyType="done"
          autoFocus
        />
        {errorMessage !== null && <ErrorLine message={errorMessage} />}
        <AppText size="value" color="secondary" style={styles.note}>
          The resolver must answer in the JSON format (application/dns-json), as https://dns.google/resolve
          does.
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.medium },
});

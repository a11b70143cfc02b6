import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { loadLicenses } from '@/components/settings/licenses';
import { SPACING } from '@/utils/theme';

export default function LicenseScreen(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  const { fonts, libraries, texts } = loadLicenses();
  const credit = [...fonts, ...libraries].find((candidate) => candidate.name === name);
  if (credit === undefined) return <Redirect href="/settings/licenses" />;

  return (
    <ScreenLayout title="Licence">
      <ScrollContent>
        <AppText role="heading" size="row">
          {name}
        </AppText>
        {texts[credit.textIndex]?.split('\n\n').map((paragraph, index) => (
          <AppText key={index} size="value" color="secondary" style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginTop: SPACING.medium },
});

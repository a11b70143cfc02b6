import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { TouchTarget } from '@/components/base/TouchTarget';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { PageHeading, TextBlock } from '@/components/settings/TextBlock';
import { loadLicenses } from '@/components/settings/licenses';
import type { DataCredit, SoftwareCredit } from '@/types/licenses';
import { SPACING } from '@/utils/theme';

const NATIVE_COMPONENTS_TEXT =
  'These libraries bring native code, including Hermes (MIT) and, on Android, OkHttp and AndroidX (Apache-2.0). ' +
  'On Android, ML Kit and Google Play Billing are used under Google’s terms.';

function BundledData({ credits }: { credits: DataCredit[] }): ReactElement {
  return (
    <View>
      <AppText role="heading" size="row">
        Bundled data
      </AppText>
      {credits.map(({ name, source, license, date }) => (
        <TextBlock
          key={name}
          title={name}
          text={`${format(parseISO(date), 'd MMMM y')} · ${license}\n${source}`}
        />
      ))}
    </View>
  );
}

function SoftwareRow({ name, license }: SoftwareCredit): ReactElement {
  return (
    <TouchTarget
      aria-label={`${name}, ${license}`}
      accessibilityHint="Opens the licence"
      onPress={() => router.push({ pathname: '/settings/license', params: { name } })}
    >
      <TextBlock title={name} text={license} />
    </TouchTarget>
  );
}

export default function LicensesScreen(): ReactElement {
  const { data, fonts, libraries } = loadLicenses();
  return (
    <ScreenLayout title="Licences and data">
      <SectionList
        sections={[
          { title: 'Fonts', data: fonts },
          { title: 'Libraries', data: libraries },
        ]}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={<BundledData credits={data} />}
        ListFooterComponent={<TextBlock title="Native components" text={NATIVE_COMPONENTS_TEXT} />}
        renderSectionHeader={({ section }) => <PageHeading text={section.title} />}
        renderItem={({ item }) => <SoftwareRow {...item} />}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screenMargin, paddingVertical: SPACING.small },
});

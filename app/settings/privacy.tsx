import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { PageHeading, TextBlock } from '@/components/settings/TextBlock';
import { listPrivacySections } from '@/components/settings/privacyText';
import { useSettings } from '@/contexts/SettingsContext';
import { getResolverHost, getResolverUrl } from '@/utils/resolver';
import { SPACING } from '@/utils/theme';

export default function PrivacyScreen(): ReactElement {
  const resolverHost = getResolverHost(getResolverUrl(useSettings().settings));
  return (
    <ScreenLayout title="About privacy">
      <ScrollContent>
        <AppText role="heading" size="headline">
          Decoded on this phone
        </AppText>
        <AppText color="secondary" style={styles.introduction}>
          Legible has no account, no analytics, no tracking and no server of its own.
        </AppText>
        {listPrivacySections(resolverHost).map(({ heading, blocks }) => (
          <Fragment key={heading}>
            <PageHeading text={heading} />
            {blocks.map((block) => (
              <TextBlock key={block.title} {...block} />
            ))}
          </Fragment>
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: SPACING.small },
});

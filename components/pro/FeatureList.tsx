import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { SPACING } from '@/utils/theme';

const FEATURES = [
  { name: 'DNS and reverse DNS', description: 'From the resolver you choose' },
  { name: 'Registration (RDAP)', description: 'Straight from the registry' },
  { name: 'HTTP details', description: 'Redirects, headers and TLS' },
  { name: 'Wildcard check', description: 'For any *.domain' },
];

/** What Pro unlocks. It takes the free height, which keeps the controls at the bottom. */
export function FeatureList(): ReactElement {
  return (
    <View style={styles.list}>
      {FEATURES.map(({ name, description }) => (
        <View key={name} accessible>
          <AppText size="row">{name}</AppText>
          <AppText size="value" color="secondary">
            {description}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 20, paddingTop: 36, paddingBottom: SPACING.large },
});

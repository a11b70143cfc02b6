import { useQuery } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { TouchTarget } from '@/components/base/TouchTarget';
import { useServices } from '@/contexts/ServicesContext';
import { SPACING } from '@/utils/theme';

/** On a narrower screen the three labels fit in one row only at a smaller size. */
const MIN_WIDTH_FOR_LARGE_LABELS = 360;

function SourceButton({ label, icon, href }: { label: string; icon: IconName; href: Href }): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <TouchTarget onPress={() => router.navigate(href)} style={styles.button}>
      <Icon name={icon} />
      <AppText size={width < MIN_WIDTH_FOR_LARGE_LABELS ? 'label' : 'value'} style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

/** Home's row of other inputs. Read NFC appears only on a phone that has the hardware. */
export function SourceButtons(): ReactElement {
  const { nfc } = useServices();
  const { data: isNfcSupported } = useQuery({
    queryKey: ['isNfcSupported'],
    queryFn: () => nfc.isSupported(),
  });
  return (
    <View style={[styles.row, !isNfcSupported && styles.rowOfTwo]}>
      <SourceButton label="Scan Code" icon="qr-code-scanner" href="/scan" />
      {isNfcSupported && <SourceButton label="Read NFC" icon="nfc" href="/nfc" />}
      <SourceButton label="Open File/Photo" icon="folder-open" href="/open" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.small,
    marginTop: SPACING.medium,
  },
  rowOfTwo: { justifyContent: 'space-around' },
  button: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.tiny,
    paddingVertical: SPACING.small,
  },
  label: { textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/SettingsContext';
import { TRIAL_DAY_COUNT } from '@/storage/entitlement/access';
import type { Lookup } from '@/types/action';
import { getResolverUrl } from '@/utils/resolver';
import { SPACING } from '@/utils/theme';
import { LookupItem } from './LookupItem';

type LookupSectionProps = { inspectionId: string; lookups: Lookup[]; secrets: readonly string[] };

/** A card's network buttons, each with its latest result. The card's `secrets` are masked in the results. */
export function LookupSection({ inspectionId, lookups, secrets }: LookupSectionProps): ReactElement | null {
  const { billing } = useServices();
  const { access } = useEntitlement();
  const resolverUrl = getResolverUrl(useSettings().settings);
  if (lookups.length === 0) return null;

  return (
    <View style={styles.section}>
      {access.status === 'notStarted' && (
        <AppText size="label" color="secondary">
          Your first lookup starts a free {TRIAL_DAY_COUNT}-day trial. After it, lookups need Pro:{' '}
          {billing.listPrice} once (list price).
        </AppText>
      )}
      {access.status === 'expired' && (
        <AppText size="label" color="secondary">
          Your trial has ended. Lookups need Pro.
        </AppText>
      )}
      {lookups.map((lookup) => (
        <LookupItem
          key={`${lookup.action} ${lookup.target}`}
          inspectionId={inspectionId}
          request={{ ...lookup, resolverUrl }}
          secrets={secrets}
          isLocked={access.status === 'expired'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, paddingTop: SPACING.small, paddingBottom: SPACING.large },
});

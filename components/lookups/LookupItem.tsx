import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { ErrorLine, NoticeLine } from '@/components/base/NoticeLine';
import { useNetworkAction } from '@/hooks/lookups/useNetworkAction';
import { findDestination } from '@/network/destination';
import type { ActionType, LookupRequest } from '@/types/action';
import { SPACING } from '@/utils/theme';
import { LookupButton } from './LookupButton';
import { LookupResult } from './LookupResult';

type LookupItemProps = {
  inspectionId: string;
  request: LookupRequest;
  secrets: readonly string[];
  isLocked: boolean;
};

const BUTTON_LABELS: Record<ActionType, string> = {
  dns: 'Query DNS resolver (network)',
  reverseDns: 'Query DNS resolver for reverse DNS (network)',
  wildcardCheck: 'Query DNS resolver for a wildcard (network)',
  rdap: 'Query registry RDAP (network)',
  httpFetch: 'Fetch from the site (network)',
};

export function LookupItem({ inspectionId, request, secrets, isLocked }: LookupItemProps): ReactElement {
  const { result, isPending, refusalMessage, startLookup } = useNetworkAction(inspectionId, request);
  const destination = findDestination(request);
  if (destination.host === null) return <NoticeLine severity="warning" message={destination.reason} />;

  return (
    <View>
      <LookupButton
        label={BUTTON_LABELS[request.action]}
        host={destination.host}
        isLocked={isLocked}
        isPending={isPending && !isLocked}
        onPress={startLookup}
      />
      {request.action === 'httpFetch' && (
        <AppText size="label" color="secondary" style={styles.caution}>
          The site will see this request, and a one-time link may be used up.
        </AppText>
      )}
      {refusalMessage !== null && <ErrorLine message={refusalMessage} />}
      {result !== null && <LookupResult key={result.id} result={result} secrets={secrets} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caution: { marginTop: SPACING.small },
});

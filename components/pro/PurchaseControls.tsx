import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { BlockButton } from '@/components/base/BlockButton';
import { NoticeLine } from '@/components/base/NoticeLine';
import { TouchTarget } from '@/components/base/TouchTarget';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Purchase } from '@/hooks/lookups/usePurchase';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Notice } from '@/types/notice';
import { SPACING } from '@/utils/theme';

function findNotice({ runningOperation, result }: Purchase, isUnsettled: boolean): Notice | null {
  if (runningOperation !== null) return null;
  if (result === 'unavailable') return { severity: 'error', message: 'Store unavailable, try later' };
  if (result === 'notPurchased') {
    return { severity: 'warning', message: 'Nothing to restore. This store account has not bought Pro.' };
  }
  if (!isUnsettled) return null;
  return { severity: 'warning', message: 'Payment pending. Pro unlocks once the store confirms it.' };
}

/** The price, Buy and Restore, below the outcome of the last attempt. */
export function PurchaseControls({ purchase }: { purchase: Purchase }): ReactElement {
  const { listPrice } = useServices().billing;
  const { runningOperation, startOperation } = purchase;
  const isBusy = runningOperation !== null;
  const isBuying = runningOperation === 'buy';
  const notice = findNotice(purchase, useEntitlement().unsettledPurchaseStartedAt !== null);
  useAnnouncement(isBusy ? 'Waiting for the store' : (notice?.message ?? null));

  return (
    <View style={styles.controls}>
      {notice === null ? (
        <AppText size="value" color="secondary" style={styles.centered}>
          Pay once. Offline decoding is always free.
        </AppText>
      ) : (
        <NoticeLine {...notice} />
      )}
      <BlockButton
        label={isBuying ? 'Buying…' : 'Buy'}
        size="headline"
        accessory={
          !isBuying && (
            <AppText size="headline" color="background">
              {listPrice}
            </AppText>
          )
        }
        disabled={isBusy}
        onPress={() => startOperation('buy')}
      />
      <View>
        <AppText size="label" color="secondary" style={styles.centered}>
          List price. The store shows your local price.
        </AppText>
        <TouchTarget disabled={isBusy} onPress={() => startOperation('restore')}>
          <AppText size="title" style={styles.centered}>
            {runningOperation === 'restore' ? 'Restoring…' : 'Restore'}
          </AppText>
        </TouchTarget>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12, marginTop: 'auto', paddingTop: SPACING.small },
  centered: { textAlign: 'center' },
});

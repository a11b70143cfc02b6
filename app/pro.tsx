import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { AccessStatus } from '@/components/pro/AccessStatus';
import { FeatureList } from '@/components/pro/FeatureList';
import { PurchaseControls } from '@/components/pro/PurchaseControls';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { usePurchase } from '@/hooks/lookups/usePurchase';
import { goBack } from '@/hooks/navigation';

export default function ProScreen(): ReactElement {
  const { origin } = useLocalSearchParams<{ origin?: 'lookup' }>();
  const { access } = useEntitlement();
  const purchase = usePurchase(origin === 'lookup' ? goBack : undefined);

  return (
    <ScreenLayout title="Pro">
      <ScrollContent>
        <AccessStatus access={access} />
        <FeatureList />
        {access.status !== 'purchased' && <PurchaseControls purchase={purchase} />}
      </ScrollContent>
    </ScreenLayout>
  );
}

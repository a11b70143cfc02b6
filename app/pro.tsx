import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { AccessStatus } from '@/components/pro/AccessStatus';
import { FeatureList } from '@/components/pro/FeatureList';
import { PurchaseControls } from '@/components/pro/PurchaseControls';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { goBack } from '@/hooks/navigation';
import { usePurchase } from '@/hooks/usePurchase';

/** With less height for each unit of font scale, fixed controls would leave no room for the content. */
const MIN_HEIGHT_FOR_FOOTER = 500;

export default function ProScreen(): ReactElement {
  const { origin } = useLocalSearchParams<{ origin?: 'lookup' }>();
  const { access } = useEntitlement();
  const purchase = usePurchase(origin === 'lookup' ? goBack : undefined);
  const { height, fontScale } = useWindowDimensions();
  const hasFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER;
  const controls = access.status !== 'purchased' && <PurchaseControls purchase={purchase} />;

  return (
    <ScreenLayout title="Pro" footer={hasFooter && controls}>
      <ScrollContent>
        <AccessStatus access={access} />
        <FeatureList />
        {!hasFooter && controls}
      </ScrollContent>
    </ScreenLayout>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InspectionLoader } from '@/components/inspect/InspectionLoader';
import { QrCodeView } from '@/components/value/QrCodeView';
import { findField, type ValueLocation } from '@/hooks/inspect/cardLocation';

export default function QrCodeScreen(): ReactElement {
  const location = useLocalSearchParams<ValueLocation>();
  return (
    <InspectionLoader id={location.id}>
      {(decodedInspection) => {
        const field = findField(decodedInspection, location);
        return field && <QrCodeView field={field} />;
      }}
    </InspectionLoader>
  );
}

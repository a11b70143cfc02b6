import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InspectionLoader } from '@/components/inspect/InspectionLoader';
import { FullValue } from '@/components/value/FullValue';
import { findField, type ValueLocation } from '@/hooks/inspect/cardLocation';

export default function FullValueScreen(): ReactElement {
  const location = useLocalSearchParams<ValueLocation>();
  return (
    <InspectionLoader id={location.id}>
      {(decodedInspection) => {
        const field = findField(decodedInspection, location);
        return field && <FullValue field={field} location={location} />;
      }}
    </InspectionLoader>
  );
}

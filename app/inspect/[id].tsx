import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InspectionLoader } from '@/components/inspect/InspectionLoader';
import { InspectionView } from '@/components/inspect/InspectionView';
import { SecretGate } from '@/components/inspect/SecretGate';

export default function InspectScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <InspectionLoader id={id}>
      {(decodedInspection) => (
        <SecretGate isSecret={decodedInspection.hasInheritedSecret}>
          <InspectionView {...decodedInspection} />
        </SecretGate>
      )}
    </InspectionLoader>
  );
}

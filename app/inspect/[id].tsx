import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InspectionLoader } from '@/components/inspect/InspectionLoader';
import { InspectionView } from '@/components/inspect/InspectionView';

export default function InspectScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <InspectionLoader id={id}>
      {(decodedInspection) => <InspectionView {...decodedInspection} />}
    </InspectionLoader>
  );
}

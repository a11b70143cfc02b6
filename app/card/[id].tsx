import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CardDetail } from '@/components/card/CardDetail';
import { InspectionLoader } from '@/components/inspect/InspectionLoader';
import { findCardByPath } from '@/hooks/inspect/cardLocation';

export default function CardDetailScreen(): ReactElement {
  const { id, path = '0' } = useLocalSearchParams<{ id: string; path?: string }>();
  return (
    <InspectionLoader id={id}>
      {({ cards }) => {
        const card = findCardByPath(cards, path);
        return card && <CardDetail card={card} location={{ id, path }} />;
      }}
    </InspectionLoader>
  );
}

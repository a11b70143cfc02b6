import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '@/components/base/Section';
import { SaveFailureNotice } from '@/components/history/SaveFailureNotice';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { getKindLabel } from '@/engine';
import type { DecodedInspection } from '@/hooks/inspect/inspectionQuery';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/utils/theme';
import { CardTree } from './CardTree';
import { RawInput } from './RawInput';

export function InspectionView({ inspection, cards }: DecodedInspection): ReactElement {
  useAnnouncement(cards.map((card) => `${getKindLabel(card.kind)}: ${card.summary}`).join('. '));
  return (
    <ScreenLayout title="Inspect">
      <ScrollContent>
        <RawInput inspection={inspection} secrets={cards.flatMap((card) => card.secrets)} />
        {cards.map((card, index) => (
          <Section key={index} style={styles.card}>
            <CardTree card={card} location={{ id: inspection.id, path: String(index) }} depth={0} />
          </Section>
        ))}
        <SaveFailureNotice />
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.medium },
});

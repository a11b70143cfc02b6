import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { CopyButton } from '@/components/base/CopyButton';
import { Section } from '@/components/base/Section';
import { ChildCards } from '@/components/inspect/CardTree';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { LookupSection } from '@/components/lookups/LookupSection';
import { BarcodePreview } from '@/components/previews/BarcodePreview';
import { ColorSwatch } from '@/components/previews/ColorSwatch';
import { ImagePreview } from '@/components/previews/ImagePreview';
import { ValidityTimeline } from '@/components/previews/ValidityTimeline';
import { type Card, getKindLabel } from '@/engine';
import { type CardLocation, openValue } from '@/hooks/inspect/cardLocation';
import { SPACING } from '@/utils/theme';
import { CardHeading } from './CardHeading';
import { FieldRow } from './FieldRow';

function formatFields(card: Card): string {
  return card.fields.map(({ label, value }) => `${label}: ${value}`).join('\n');
}

export function CardDetail({ card, location }: { card: Card; location: CardLocation }): ReactElement {
  const { preview } = card;
  return (
    <ScreenLayout
      title={getKindLabel(card.kind)}
      action={<CopyButton label="Copy all fields" getText={() => formatFields(card)} />}
    >
      <ScrollContent>
        <View style={styles.heading}>
          {preview?.type === 'color' && <ColorSwatch {...preview} />}
          {preview?.type === 'barcode' && <BarcodePreview {...preview} />}
          {preview?.type === 'image' && <ImagePreview {...preview} />}
          <CardHeading card={card} />
          {preview?.type === 'timeline' && <ValidityTimeline {...preview} />}
        </View>
        {card.fields.map((field, index) => (
          <FieldRow
            key={index}
            field={field}
            inspectionId={location.id}
            secrets={card.secrets}
            onOpen={() => openValue({ ...location, field: String(index) })}
          />
        ))}
        <LookupSection inspectionId={location.id} lookups={card.lookups} secrets={card.secrets} />
        {card.children.length > 0 && (
          <Section style={styles.children}>
            <AppText role="heading" size="label" color="secondary">
              Inside
            </AppText>
            <ChildCards card={card} location={location} depth={0} />
          </Section>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.medium },
  children: { paddingTop: 12 },
});

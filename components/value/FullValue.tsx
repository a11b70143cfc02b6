import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { CodeBlock } from '@/components/base/CodeBlock';
import { CopyButton } from '@/components/base/CopyButton';
import { TextButton } from '@/components/base/TextButton';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { openQrCode, type ValueLocation } from '@/hooks/inspect/cardLocation';
import type { Field } from '@/types/field';
import { getBlockText, splitIntoBlocks } from '@/utils/codeLines';
import { formatFieldLabel } from '@/utils/displayText';
import { fitsInQrCode } from '@/utils/qrCapacity';
import { SPACING, TEXT_SIZES } from '@/utils/theme';

/** The advance width of JetBrains Mono as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

/** A whole value of any size. Only the blocks near the viewport are rendered. */
export function FullValue({ field, location }: { field: Field; location: ValueLocation }): ReactElement {
  const { label, value, format = 'text' } = field;
  const { width, fontScale } = useWindowDimensions();
  const characterWidth =
    TEXT_SIZES.label.fontSize * Math.min(fontScale, TEXT_SIZES.label.maxScale) * CHARACTER_WIDTH_RATIO;
  const columnCount = Math.max(1, Math.floor((width - 2 * SPACING.screenMargin) / characterWidth));
  const blocks = useMemo(() => splitIntoBlocks(value, format, columnCount), [value, format, columnCount]);

  return (
    <ScreenLayout
      title={formatFieldLabel(label)}
      action={<CopyButton label="Copy value" getText={() => value} />}
      footer={
        fitsInQrCode(value) && <TextButton label="Show as QR code" onPress={() => openQrCode(location)} />
      }
    >
      <FlatList
        data={blocks}
        keyExtractor={({ start }) => String(start)}
        renderItem={({ item }) => <CodeBlock text={getBlockText(value, format, item)} format={format} />}
        initialNumToRender={4}
        windowSize={7}
        contentContainerStyle={styles.content}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.large,
  },
});

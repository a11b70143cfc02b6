import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { CodeText } from '@/components/base/CodeText';
import { Icon } from '@/components/base/Icon';
import { LinkButton } from '@/components/base/LinkButton';
import { TouchTarget } from '@/components/base/TouchTarget';
import { openValue } from '@/hooks/inspect/cardLocation';
import { openInspection } from '@/hooks/navigation';
import type { Inspection, InspectionSource } from '@/types/inspection';
import { createExcerpt } from '@/utils/excerpt';
import { formatCount } from '@/utils/format';
import { SPACING } from '@/utils/theme';

const SOURCE_LABELS: Record<InspectionSource, string> = {
  paste: 'Pasted',
  share: 'Shared',
  type: 'Typed',
  camera: 'Scanned',
  nfc: 'From an NFC tag',
  file: 'From a file',
  photo: 'From a photo',
  child: 'From another inspection',
};

const COLLAPSED_SIZE = { lineCount: 2, length: 200 };
const EXPANDED_SIZE = { lineCount: 60, length: 2000 };

/** The input as it arrived. While it is collapsed, the `secrets` in it are masked. */
export function RawInput({
  inspection,
  secrets,
}: {
  inspection: Inspection;
  secrets: string[];
}): ReactElement {
  const { id, input, source, parentId } = inspection;
  const [isExpanded, setIsExpanded] = useState(false);
  const description = `${SOURCE_LABELS[source]} · ${formatCount(input.length, 'character')}`;
  const excerpt = isExpanded
    ? createExcerpt(input, [], EXPANDED_SIZE)
    : createExcerpt(input.trim(), secrets, COLLAPSED_SIZE);

  return (
    <View style={styles.container}>
      <TouchTarget
        aria-label={`Raw input. ${description}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.header}>
          <AppText size="label" color="secondary" style={styles.description}>
            {description}
          </AppText>
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size="small" color="secondary" />
        </View>
        <CodeText text={excerpt.text} numberOfLines={isExpanded ? undefined : COLLAPSED_SIZE.lineCount} />
      </TouchTarget>
      <View style={styles.links}>
        {parentId !== null && (
          <LinkButton label="Open parent inspection" onPress={() => openInspection(parentId)} />
        )}
        {isExpanded && <LinkButton label="Open full input" onPress={() => openValue({ id })} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.small },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.tiny },
  description: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.large, minHeight: SPACING.small },
});

import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { Preview } from '@/engine';
import { SPACING } from '@/utils/theme';
import { layOutTimeline } from '@/utils/timeline';

const DOT_SIZE = 10;
const PHASE_COLORS = { before: 'warning', during: 'success', after: 'error' } as const;

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** The validity period as a thick bar, and the present as a dot before, on or after it. */
export function ValidityTimeline({ start, end, now }: Extract<Preview, { type: 'timeline' }>): ReactElement {
  const { colors } = useTheme();
  const { phase, startPosition, endPosition, nowPosition } = layOutTimeline(
    start?.time ?? null,
    end.time,
    now,
  );
  const marks = [
    { label: start?.label ?? '', position: startPosition },
    { label: end.label, position: endPosition },
    { label: 'now', position: nowPosition },
  ].sort((left, right) => left.position - right.position);
  const [firstMark, middleMark, lastMark] = marks;

  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.track}>
        <View style={[styles.line, { backgroundColor: colors.inactive }]} />
        <View
          style={[
            styles.period,
            {
              backgroundColor: colors.text,
              left: toPercentage(startPosition),
              right: toPercentage(1 - endPosition),
            },
          ]}
        />
        <View
          style={[
            styles.dot,
            {
              backgroundColor: colors[PHASE_COLORS[phase]],
              left: toPercentage(nowPosition),
              marginLeft: -DOT_SIZE * nowPosition,
            },
          ]}
        />
      </View>
      <View style={styles.labels}>
        <View style={{ flexGrow: middleMark?.position, flexBasis: 0 }}>
          <MarkLabel text={firstMark?.label} />
        </View>
        <MarkLabel text={middleMark?.label} />
        <View style={[styles.lastLabel, { flexGrow: 1 - (middleMark?.position ?? 0), flexBasis: 0 }]}>
          <MarkLabel text={lastMark?.label} />
        </View>
      </View>
    </View>
  );
}

function MarkLabel({ text }: { text?: string }): ReactElement {
  return (
    <AppText size="label" color="secondary" allowFontScaling={false} style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  timeline: { marginTop: SPACING.medium },
  track: { height: DOT_SIZE, justifyContent: 'center' },
  line: { height: 1 },
  period: { position: 'absolute', height: 4 },
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  labels: { flexDirection: 'row', marginTop: SPACING.tiny },
  // The labels are part of the picture and would overlap if they grew. The fields below give the same times.
  label: { fontSize: 13, lineHeight: 19 },
  lastLabel: { alignItems: 'flex-end' },
});

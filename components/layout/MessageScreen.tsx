import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { TextButton } from '@/components/base/TextButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/utils/theme';
import { ScreenLayout } from './ScreenLayout';
import { ScrollContent } from './ScrollContent';

type MessageScreenProps = {
  title: string;
  headline: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

/** A full screen for a confirmation, an explanation or a failure, with one large action at the bottom. */
export function MessageScreen({ title, headline, message, action }: MessageScreenProps): ReactElement {
  useAnnouncement(headline);
  return (
    <ScreenLayout title={title} footer={action && <TextButton {...action} />}>
      <ScrollContent>
        <AppText role="heading" size="headline">
          {headline}
        </AppText>
        <AppText color="secondary" style={styles.message}>
          {message}
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: SPACING.small },
});

import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/base/LinkButton';
import { ErrorLine, NoticeLine } from '@/components/base/NoticeLine';
import { useHistory, useHistoryState } from '@/contexts/HistoryContext';
import { ICON_SIZES, SPACING } from '@/utils/theme';

const MESSAGES = {
  save: 'Could not save to history. The phone may be out of space. Your earlier history is safe.',
  delete: 'Could not finish deleting from history. Some of it may still be on this phone, so try again.',
  unreadable: 'Could not read history. Nothing was deleted, and nothing new is saved until it can be read.',
  incomplete: 'Could not read some of your history. Nothing was deleted.',
  newerFormat:
    'Your history comes from a newer version of Legible. It is left untouched, and nothing new is saved until you update.',
};

function ErrorWithAction({
  message,
  ...action
}: {
  message: string;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <View>
      <ErrorLine message={message} />
      <View style={styles.action}>
        <LinkButton {...action} />
      </View>
    </View>
  );
}

/** Reports a history that cannot be read or written. It renders nothing while all is well. */
export function SaveFailureNotice(): ReactElement | null {
  const { loadEntries, dismissFailure } = useHistory();
  const { status, failure } = useHistoryState();
  const isFocused = useIsFocused();

  // Several screens are mounted at once, and each would announce the same error.
  if (!isFocused) return null;
  if (status === 'newerFormat') return <NoticeLine severity="warning" message={MESSAGES.newerFormat} />;
  // The message for an unreadable history already says that saving fails.
  if (failure === 'delete' || (failure === 'save' && status !== 'unreadable')) {
    return <ErrorWithAction message={MESSAGES[failure]} label="Dismiss" onPress={dismissFailure} />;
  }
  if (status === 'unreadable' || status === 'incomplete') {
    return <ErrorWithAction message={MESSAGES[status]} label="Try again" onPress={loadEntries} />;
  }
  return null;
}

const styles = StyleSheet.create({
  action: { marginLeft: ICON_SIZES.small + SPACING.small },
});

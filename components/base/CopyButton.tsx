import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/useCopy';
import { AppText } from './AppText';
import { Icon, type IconProps } from './Icon';
import { TouchTarget } from './TouchTarget';

type CopyButtonProps = Omit<IconProps, 'name'> & { label: string; getText: () => string };

/** A copy icon that reads "Copied" for a moment after a press. */
export function CopyButton({ label, getText, ...iconProps }: CopyButtonProps): ReactElement {
  const { feedback, copyText } = useCopy();
  return (
    <TouchTarget aria-label={label} onPress={() => copyText(getText())} style={styles.button}>
      {feedback === null ? (
        <Icon name="content-copy" {...iconProps} />
      ) : (
        <AppText size="label" color={feedback === 'Copied' ? 'success' : 'error'}>
          {feedback}
        </AppText>
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});

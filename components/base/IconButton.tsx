import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconProps } from './Icon';
import { TouchTarget } from './TouchTarget';

type IconButtonProps = IconProps & { label: string; onPress: () => void };

export function IconButton({ label, onPress, ...iconProps }: IconButtonProps): ReactElement {
  return (
    <TouchTarget aria-label={label} onPress={onPress} style={styles.button}>
      <Icon {...iconProps} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});

import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import { type ColorName, ICON_SIZES } from '@/utils/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export type IconProps = { name: IconName; size?: keyof typeof ICON_SIZES; color?: ColorName };

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 'medium', color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons name={name} size={ICON_SIZES[size]} color={colors[color]} aria-hidden />;
}

import { createContext, type PropsWithChildren, type ReactElement, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '@/utils/theme';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';

const ThemeContext = createContext<Theme>(DARK_THEME);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { systemUi } = useServices();
  const { appearance } = useSettings().settings;
  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'light' ? LIGHT_THEME : DARK_THEME;

  useEffect(() => systemUi.applyAppearance(appearance), [systemUi, appearance]);
  useEffect(() => systemUi.setBackgroundColor(theme.colors.background), [systemUi, theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/base/IconButton';
import { useTheme } from '@/contexts/ThemeContext';
import { goBack } from '@/hooks/navigation';
import { SPACING } from '@/utils/theme';
import { TitleBar } from './TitleBar';

type ScreenLayoutProps = PropsWithChildren<{
  title: string;
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  /** The control at the right of the title. */
  action?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
}>;

/** The frame of every screen: safe areas, title bar and keyboard avoidance. The content is full width. */
export function ScreenLayout({
  title,
  isTab = false,
  action,
  footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}>
        <TitleBar
          title={title}
          left={!isTab && <IconButton name="arrow-back-ios-new" label="Back" onPress={goBack} />}
          right={action}
        />
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: SPACING.screenMargin, paddingBottom: SPACING.medium },
});

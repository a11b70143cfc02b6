import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { ErrorLine } from '@/components/base/NoticeLine';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useServices } from '@/contexts/ServicesContext';
import { useScanInspection } from '@/hooks/inputs/useScanInspection';
import { FIXED_COLORS, SPACING } from '@/utils/theme';
import { ScanFrame } from './ScanFrame';

/** The camera under the title bar. It runs only while this screen is in front. */
export function LiveScanner({ title, onError }: { title: string; onError: () => void }): ReactElement {
  const { Scanner } = useServices().camera;
  const { errorMessage, inspectScannedText } = useScanInspection();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <ScreenLayout
      title={title}
      action={
        <IconButton
          name={isTorchOn ? 'flashlight-off' : 'flashlight-on'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        <View style={styles.hint}>
          <AppText style={styles.hintText}>Point at a barcode or QR code.</AppText>
          <AppText size="label" color="secondary" style={styles.hintText}>
            Links are never opened.
          </AppText>
          {errorMessage !== null && <ErrorLine message={errorMessage} />}
        </View>
      }
    >
      <View accessible role="img" aria-label="Camera picture" style={styles.picture}>
        {isFocused && <Scanner isTorchOn={isTorchOn} onScan={inspectScannedText} onError={onError} />}
        <ScanFrame />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden', backgroundColor: FIXED_COLORS.black },
  hint: { paddingTop: SPACING.large, paddingBottom: SPACING.small },
  hintText: { textAlign: 'center' },
});

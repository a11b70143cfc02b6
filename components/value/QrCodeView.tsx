import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/base/EmptyState';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Barcode } from '@/components/previews/Barcode';
import type { Field } from '@/types/field';
import { formatFieldLabel } from '@/utils/displayText';
import { fitsInQrCode } from '@/utils/qrCapacity';
import { SPACING } from '@/utils/theme';

export function QrCodeView({ field }: { field: Field }): ReactElement {
  const isDrawable = fitsInQrCode(field.value);
  return (
    <ScreenLayout title="QR code">
      <ScrollContent>
        {isDrawable && (
          <Barcode
            symbology="qrcode"
            text={field.value}
            label={`QR code of ${formatFieldLabel(field.label)}`}
            style={styles.code}
          />
        )}
        <EmptyState
          message={
            isDrawable
              ? 'Scan this with another device. Anyone who sees it can read the value.'
              : 'This value is too long for a QR code.'
          }
        />
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  code: { aspectRatio: 1, marginTop: SPACING.large },
});

import type { ReactElement } from 'react';
import { BlockButton } from '@/components/base/BlockButton';
import { Icon } from '@/components/base/Icon';
import { ErrorLine } from '@/components/base/NoticeLine';
import { usePaste } from '@/hooks/inputs/usePaste';

export function PasteButton(): ReactElement {
  const { errorMessage, isPasting, pasteClipboard } = usePaste();
  return (
    <>
      <BlockButton
        label="Paste"
        size="action"
        accessory={<Icon name="content-paste" size="large" color="background" />}
        disabled={isPasting}
        onPress={pasteClipboard}
      />
      {errorMessage !== null && <ErrorLine message={errorMessage} />}
    </>
  );
}

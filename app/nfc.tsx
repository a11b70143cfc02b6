import type { ReactElement } from 'react';
import { TextButton } from '@/components/base/TextButton';
import { ValueChoices } from '@/components/inputs/ValueChoices';
import { MessageScreen } from '@/components/layout/MessageScreen';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useServices } from '@/contexts/ServicesContext';
import { useNfcRead } from '@/hooks/inputs/useNfcRead';
import { goBack } from '@/hooks/navigation';
import { formatCount } from '@/utils/format';

const TITLE = 'Read NFC';

const FAILURES = {
  empty: {
    headline: 'This tag is empty',
    message: 'No records were found on it. If it should have some, hold it still and try again.',
  },
  'not-ndef': {
    headline: 'This tag has no readable records',
    message: 'Legible reads tags in the NDEF format. Bank, travel and door cards use other formats.',
  },
  timeout: {
    headline: 'No tag found',
    message: 'Move the tag slowly across your phone. A thick case can block it.',
  },
  failed: {
    headline: 'Could not read the tag',
    message: 'Hold it still against your phone until the read has finished.',
  },
};

export default function NfcScreen(): ReactElement {
  const { nfc } = useServices();
  const { result, restartRead } = useNfcRead();

  if (result === null || result.status === 'canceled') {
    return (
      <MessageScreen
        title={TITLE}
        headline="Hold a tag near your phone"
        message="Legible lists what is on the tag. Links are never opened, and nothing is written."
        action={{ label: 'Cancel', onPress: goBack }}
      />
    );
  }
  if (result.status === 'disabled') {
    return (
      <MessageScreen
        title={TITLE}
        headline="NFC is switched off"
        message="Switch it on in Settings, then come back to read a tag."
        action={{ label: 'Open Settings', onPress: () => void nfc.openSettings() }}
      />
    );
  }
  if (result.status === 'read') {
    return (
      <ScreenLayout title={TITLE} footer={<TextButton label="Read again" onPress={restartRead} />}>
        <ValueChoices
          headline={`${formatCount(result.records.length, 'record')} found`}
          values={result.records}
          source="nfc"
        />
      </ScreenLayout>
    );
  }
  return (
    <MessageScreen
      title={TITLE}
      {...FAILURES[result.status]}
      action={{ label: 'Try again', onPress: restartRead }}
    />
  );
}

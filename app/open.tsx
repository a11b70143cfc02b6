import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TextRow } from '@/components/base/TextRow';
import { ProgressMessage } from '@/components/inputs/ProgressMessage';
import { ValueChoices } from '@/components/inputs/ValueChoices';
import { MessageScreen } from '@/components/layout/MessageScreen';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useOpenFile } from '@/hooks/inputs/useOpenFile';
import { useReceivedItem } from '@/hooks/inputs/useReceivedItem';
import { goHome } from '@/hooks/navigation';
import { formatCount } from '@/utils/format';

const PROGRESS_MESSAGES = {
  photo: 'Looking for codes…',
  file: 'Reading the file…',
  share: 'Reading what was shared…',
};

/** Open File/Photo. With an `id`, it shows a shared file or the reason that an incoming value was refused. */
export default function OpenScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const receivedItem = useReceivedItem(id);
  const { state, pickFile, resetSelection } = useOpenFile(receivedItem);
  const title = receivedItem ? 'Inspect' : 'Open File/Photo';

  if (state.step === 'failed') {
    const action = receivedItem
      ? { label: 'Go to Home', onPress: goHome }
      : { label: 'Choose again', onPress: resetSelection };
    return <MessageScreen title={title} {...state.failure} action={action} />;
  }
  return (
    <ScreenLayout title={title}>
      {state.step === 'choosing' && (
        <ScrollContent>
          <TextRow
            text="Choose a photo"
            description="A picture or screenshot of a barcode or QR code"
            onPress={() => pickFile('photo')}
          />
          <TextRow
            text="Choose a file"
            description="A text file of up to 1 MB, or an image"
            onPress={() => pickFile('file')}
          />
        </ScrollContent>
      )}
      {state.step === 'reading' && <ProgressMessage message={PROGRESS_MESSAGES[state.source]} />}
      {state.step === 'codes' && (
        <ValueChoices
          headline={`${formatCount(state.codeTexts.length, 'code')} found`}
          values={state.codeTexts.map((text, index) => ({ label: `Code ${index + 1}`, text }))}
          source={state.source}
        />
      )}
    </ScreenLayout>
  );
}

import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useCreateInspection } from '@/hooks/inspect/useCreateInspection';
import type { FileContent, InputFailure } from '@/types/inputs';
import type { InspectionSource } from '@/types/inspection';
import {
  createNotTextFailure,
  createRefusalFailure,
  NO_CODE_FAILURE,
  TOO_LARGE_FAILURE,
  UNREADABLE_FILE_FAILURE,
} from './inputFailures';
import type { ReceivedItem } from './useReceivedItem';

type FileSource = Extract<InspectionSource, 'photo' | 'file' | 'share'>;

type OpenFileState =
  | { step: 'choosing' }
  | { step: 'reading'; source: FileSource }
  | { step: 'codes'; source: FileSource; codeTexts: string[] }
  | { step: 'failed'; failure: InputFailure };

type OpenFile = {
  state: OpenFileState;
  pickFile: (source: 'photo' | 'file') => Promise<void>;
  resetSelection: () => void;
};

function getInitialState(receivedItem: ReceivedItem | undefined): OpenFileState {
  if (receivedItem === undefined) return { step: 'choosing' };
  return 'uri' in receivedItem ? { step: 'reading', source: 'share' } : { step: 'failed', ...receivedItem };
}

/** Reads a picked file, or `receivedItem`, and opens Inspect if it holds exactly one value. */
export function useOpenFile(receivedItem: ReceivedItem | undefined): OpenFile {
  const { files } = useServices();
  const createInspection = useCreateInspection();
  const navigation = useNavigation();
  const [state, setState] = useState(() => getInitialState(receivedItem));
  const isPicking = useRef(false);

  function showFailure(failure: InputFailure): void {
    setState({ step: 'failed', failure });
  }

  async function inspectText(input: string, source: FileSource): Promise<void> {
    const refusal = await createInspection({ input, source, navigation: 'replace' });
    if (refusal !== null) showFailure(createRefusalFailure(refusal));
  }

  async function showCodes(codeTexts: string[], fileSource: FileSource): Promise<void> {
    // An image chosen as a file is recorded in history as a photo.
    const source = fileSource === 'file' ? 'photo' : fileSource;
    const [firstText] = codeTexts;
    if (firstText === undefined) showFailure(NO_CODE_FAILURE);
    else if (codeTexts.length === 1) await inspectText(firstText, source);
    else setState({ step: 'codes', source, codeTexts });
  }

  async function showContent(content: FileContent, source: FileSource): Promise<void> {
    // The user may have left during a slow read.
    if (!navigation.isFocused()) return;
    if (content.type === 'text') await inspectText(content.text, source);
    else if (content.type === 'image') await showCodes(content.codeTexts, source);
    else if (content.type === 'too-large') showFailure(TOO_LARGE_FAILURE);
    else showFailure(createNotTextFailure(content.fileTypeName));
  }

  function openFile(uri: string, source: FileSource): Promise<void> {
    return files.consumeFile(uri).then(
      (content) => showContent(content, source),
      () => showFailure(UNREADABLE_FILE_FAILURE),
    );
  }

  async function pickFile(source: 'photo' | 'file'): Promise<void> {
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const uri = await (source === 'photo' ? files.pickPhoto() : files.pickDocument());
      if (uri === null) return;
      setState({ step: 'reading', source });
      await openFile(uri, source);
    } catch {
      showFailure(UNREADABLE_FILE_FAILURE);
    } finally {
      isPicking.current = false;
    }
  }

  const openReceivedFile = useEffectEvent((uri: string) => openFile(uri, 'share'));
  useEffect(() => {
    if (receivedItem && 'uri' in receivedItem) void openReceivedFile(receivedItem.uri);
  }, [receivedItem]);

  return { state, pickFile, resetSelection: () => setState({ step: 'choosing' }) };
}

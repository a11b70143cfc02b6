import { useQueryClient } from '@tanstack/react-query';
import { useHistory } from '@/contexts/HistoryContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/SettingsContext';
import { flattenCards } from '@/engine';
import { openInspection } from '@/hooks/navigation';
import { describeInspection } from '@/storage/history/describeInspection';
import type { Inspection, InspectionSource } from '@/types/inspection';
import { INPUT_TOO_LARGE_MESSAGE, isInputTooLarge } from '@/utils/inputSize';
import { createInspectionQuery, decodeInput, getCachedInspection, isLargeInput } from './inspectionQuery';

type InspectionRequest = {
  input: string;
  source: InspectionSource;
  parentId?: string;
  /** `replace` closes the current screen, such as Scan, so that Back skips it. */
  navigation?: 'push' | 'replace';
};

/** Resolves to null once Inspect is open, or to the message for the user if the input is refused. */
type CreateInspection = (request: InspectionRequest) => Promise<string | null>;

/** The one way in for every input: checks the size, decodes, records in history and opens Inspect. */
export function useCreateInspection(): CreateInspection {
  const queryClient = useQueryClient();
  const history = useHistory();
  const { createId } = useServices();
  const { tz } = useSettings().settings;

  return async function createInspection({ input, source, parentId = null, navigation }) {
    if (isInputTooLarge(input)) return INPUT_TOO_LARGE_MESSAGE;
    if (input.trim() === '') return 'There is nothing to inspect: the value is empty.';

    const id = createId();
    const parent = parentId === null ? null : getCachedInspection(queryClient, parentId, tz);
    const parentEntry = history.getState().entries.find((entry) => entry.id === parentId);
    const pendingCards = queryClient.prefetchQuery(
      createInspectionQuery(id, tz, async () => {
        const { cards, hasInheritedSecret } = await decodeInput(input, tz, parent);
        const detectedKinds = [...new Set(flattenCards(cards).map((card) => card.kind))];
        const inspection: Inspection = {
          id,
          input,
          source,
          parentId,
          createdAt: new Date().toISOString(),
          detectedKinds,
        };
        const description = describeInspection(input, cards, {
          cards: parent?.cards ?? [],
          entry: parentEntry,
        });
        void history.addInspection(inspection, description);
        return { inspection, cards, hasInheritedSecret };
      }),
    );
    // Inspect opens with its cards for a small input, and with a progress message for a large one.
    if (!isLargeInput(input)) await pendingCards;
    openInspection(id, navigation);
    return null;
  };
}

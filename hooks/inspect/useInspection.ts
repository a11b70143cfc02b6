import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useHistory } from '@/contexts/HistoryContext';
import { useSettings } from '@/contexts/SettingsContext';
import {
  createInspectionQuery,
  type DecodedInspection,
  decodeInput,
  type InspectionQuery,
} from './inspectionQuery';

type InspectionState =
  { status: 'decoding' | 'deleted' | 'unreadable' } | ({ status: 'ready' } & DecodedInspection);

export function useInspection(id: string): InspectionState {
  const history = useHistory();
  const queryClient = useQueryClient();
  const { tz } = useSettings().settings;

  /** Also decodes the ancestors, because they determine whether the input is a secret. */
  function createHistoryQuery(inspectionId: string): InspectionQuery {
    return createInspectionQuery(inspectionId, tz, async () => {
      const inspection = await history.loadInspection(inspectionId);
      if (inspection === null) return null;
      const { input, parentId } = inspection;
      // An unreadable parent must not make its child unreadable.
      const parent =
        parentId === null
          ? null
          : await queryClient.fetchQuery(createHistoryQuery(parentId)).catch(() => null);
      return { inspection, ...(await decodeInput(input, tz, parent)) };
    });
  }

  const { data, status } = useQuery(createHistoryQuery(id));
  if (status === 'pending') return { status: 'decoding' };
  if (status === 'error') return { status: 'unreadable' };
  return data === null ? { status: 'deleted' } : { status: 'ready', ...data };
}

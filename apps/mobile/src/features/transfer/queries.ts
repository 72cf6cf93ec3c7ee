import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getImportRoute,
  getReviewQueueRoute,
  listImportsRoute,
  reviewImportItemRoute,
  undoImportRoute,
  type ImportRecord,
  type ImportReport,
  type ReviewDecision,
  type ReviewQueue,
} from '@tracker/core/transfer';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useApi } from '../../platform/api-context.ts';
import { useSyncNow } from '../sync/index.ts';
import { LONG_REQUEST_OPTIONS, uploadImport, type ImportUpload } from './upload-import.ts';

/** Starts the key of every query that a change to an import can outdate. */
export const IMPORTS_KEY = 'imports';

const REPORT_POLL_INTERVAL_MS = 1_000;
const LIST_POLL_INTERVAL_MS = 3_000;

function isRunning(record: ImportRecord | undefined): boolean {
  return record !== undefined && record.state !== 'complete';
}

export function useInvalidateImports(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [IMPORTS_KEY] });
}

export function useImports(): UseQueryResult<ImportRecord[]> {
  const api = useApi();
  return useQuery({
    queryKey: [IMPORTS_KEY, 'list'],
    queryFn: async () => (await api.callRoute(listImportsRoute, {})).imports,
    refetchInterval: ({ state }) => (state.data?.some(isRunning) ? LIST_POLL_INTERVAL_MS : false),
  });
}

/** Also pulls the library when the import completes, ahead of the regular poll. */
export function useImportReport(importId: number): UseQueryResult<ImportReport> {
  const api = useApi();
  const syncNow = useSyncNow();
  const query = useQuery({
    queryKey: [IMPORTS_KEY, 'report', importId],
    queryFn: () => api.callRoute(getImportRoute, { params: { id: importId } }),
    refetchInterval: ({ state }) => (isRunning(state.data) ? REPORT_POLL_INTERVAL_MS : false),
  });
  const importedRowCount = query.data?.state === 'complete' ? query.data.row_counts.imported : 0;
  useEffect(() => {
    if (importedRowCount > 0) syncNow().catch(noop);
  }, [importedRowCount, syncNow]);
  return query;
}

export function useReviewQueue(importId: number): UseQueryResult<ReviewQueue> {
  const api = useApi();
  return useQuery({
    queryKey: [IMPORTS_KEY, 'review', importId],
    queryFn: () => api.callRoute(getReviewQueueRoute, { params: { id: importId } }),
    gcTime: 0,
  });
}

export function useStartImport(): UseMutationResult<number, Error, ImportUpload> {
  const api = useApi();
  return useMutation({
    mutationFn: (upload) => uploadImport(api, upload),
    onSuccess: useInvalidateImports(),
    // The variables hold every item of the files.
    gcTime: 0,
  });
}

export function useUndoImport(importId: number): UseMutationResult<void, Error, void> {
  const api = useApi();
  const syncNow = useSyncNow();
  const invalidateImports = useInvalidateImports();
  return useMutation({
    async mutationFn() {
      // The server can keep only the edits that it has received.
      await syncNow();
      await api.callRoute(undoImportRoute, { params: { id: importId } }, LONG_REQUEST_OPTIONS);
      await syncNow().catch(noop);
    },
    onSettled: () => void invalidateImports(),
  });
}

export function useReviewDecision(
  importId: number,
): UseMutationResult<unknown, Error, { itemId: number; decision: ReviewDecision }> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ itemId, decision }) =>
      api.callRoute(reviewImportItemRoute, {
        params: { id: importId, item_id: itemId },
        body: decision,
      }),
    onSettled: useInvalidateImports(),
  });
}

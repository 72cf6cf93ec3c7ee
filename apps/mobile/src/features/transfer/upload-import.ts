import {
  createImportRoute,
  startImportRoute,
  undoImportRoute,
  uploadImportItemsRoute,
  type ImportContent,
  type ImportOptions,
  type UploadPlan,
} from '@tracker/core/transfer';
import { noop, retry, sumBy } from 'es-toolkit';
import type { ApiClient } from '../../platform/api-client.ts';
import { NetworkError } from '../../platform/http.ts';

export const LONG_REQUEST_OPTIONS = { timeoutMs: 90_000 };

export interface ImportUpload {
  content: Pick<ImportContent, 'source' | 'member_values'>;
  plan: UploadPlan;
  options: ImportOptions;
  onProgress?: (percent: number) => void;
}

/** For idempotent requests, so that one lost reply does not restart a long upload. */
function retryOnNetworkError<Reply>(sendRequest: () => Promise<Reply>): Promise<Reply> {
  return retry(sendRequest, {
    retries: 2,
    delay: 500,
    shouldRetry: (error) => error instanceof NetworkError,
  });
}

/** Resolves to the import's id once the server has every item, and no longer needs the app. */
export async function uploadImport(
  api: ApiClient,
  { content, plan, options, onProgress }: ImportUpload,
): Promise<number> {
  const { source, member_values } = content;
  const newImport = { source, member_values, options, skip_groups: plan.skipGroups };
  const params = await api.callRoute(createImportRoute, { body: newImport });
  const itemCount = sumBy(plan.chunks, (items) => items.length);
  try {
    let offset = 0;
    for (const items of plan.chunks) {
      const input = { params, body: { offset, items } };
      await retryOnNetworkError(() =>
        api.callRoute(uploadImportItemsRoute, input, LONG_REQUEST_OPTIONS),
      );
      offset += items.length;
      onProgress?.((100 * offset) / itemCount);
    }
    await retryOnNetworkError(() =>
      api.callRoute(startImportRoute, { params, body: { item_count: itemCount } }),
    );
  } catch (error) {
    // If this request fails too, the server deletes the unfinished upload after a day.
    await api.callRoute(undoImportRoute, { params }).catch(noop);
    throw error;
  }
  return params.id;
}

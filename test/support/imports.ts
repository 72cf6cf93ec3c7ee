import {
  DEFAULT_IMPORT_OPTIONS,
  getImportRoute,
  getReviewQueueRoute,
  planUpload,
  type ImportContent,
  type ImportOptions,
} from '@tracker/core/transfer';
import { uploadImport } from '../../apps/mobile/src/features/transfer/upload-import.ts';
import type { TestMember } from './members.ts';
import type { TestServer } from './test-server.ts';

type Content = Pick<ImportContent, 'items'> & Partial<ImportContent>;

export const NO_MEMBER_VALUES = { top_ten: [], lists: {}, reading_goals: {} };

/** Uploads and starts an import with the app's own code. Resolves to its id. */
export async function startImport(
  { api }: Pick<TestMember, 'api'>,
  content: Content,
  options?: Partial<ImportOptions>,
) {
  return uploadImport(api, {
    content: { source: 'letterboxd', member_values: NO_MEMBER_VALUES, ...content },
    plan: await planUpload(content.items, content.skipped_rows),
    options: { ...DEFAULT_IMPORT_OPTIONS, ...options },
  });
}

export function fetchReport({ api }: Pick<TestMember, 'api'>, id: number) {
  return api.callRoute(getImportRoute, { params: { id } });
}

export function fetchReviewQueue({ api }: TestMember, id: number) {
  return api.callRoute(getReviewQueueRoute, { params: { id } });
}

/** Starts an import, runs the jobs that are due, and resolves to its report. */
export async function runImport(
  server: TestServer,
  member: TestMember,
  content: Content,
  options?: Partial<ImportOptions>,
) {
  const importId = await startImport(member, content, options);
  await server.runQueuedJobs();
  return fetchReport(member, importId);
}

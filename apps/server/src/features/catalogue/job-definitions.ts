import { titleKeySchema, type TitleKey } from '@tracker/core/catalogue';
import { z } from 'zod';
import type { JobDefinition } from '../../platform/jobs.ts';

/** Fetches, at background priority, the details of those `title_keys` that have none cached. */
export const fetchTitleDetailsJob: JobDefinition<{ title_keys: TitleKey[] }> = {
  name: 'fetch_title_details',
  payloadSchema: z.object({ title_keys: z.array(titleKeySchema) }),
};

/**
 * Enqueued in the transaction that stores a title's first details, or changes its summary or
 * schedule. The library handles it.
 */
export const titleChangedJob: JobDefinition<{ title_key: TitleKey }> = {
  name: 'handle_title_change',
  payloadSchema: z.object({ title_key: titleKeySchema }),
};

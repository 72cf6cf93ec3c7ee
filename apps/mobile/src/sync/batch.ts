import { MAX_PATCHES_PER_REQUEST, type Patch } from '@tracker/core/sync';

/** Small enough to upload within the request timeout on a slow connection. */
const MAX_BATCH_JSON_LENGTH = 100_000;

/** The leading patches that fit in one request: at least one, unless `patches` is empty. */
export function takeBatch(patches: Patch[]): Patch[] {
  const batch: Patch[] = [];
  let jsonLength = 0;
  for (const patch of patches.slice(0, MAX_PATCHES_PER_REQUEST)) {
    jsonLength += JSON.stringify(patch).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;
    batch.push(patch);
  }
  return batch;
}

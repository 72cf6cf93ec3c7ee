import { sumBy } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { removeUnstorableCharacters, truncateText } from '../common/index.ts';
import { forEachInChunks } from './files/event-loop.ts';
import type { ImportItem } from './import-item.ts';
import { MAX_SKIP_TEXT_LENGTH, type SkipGroup } from './import-record.ts';
import { UPLOAD_LIMITS } from './limits.ts';
import type { SkippedRow } from './sources/collector.ts';

export const ENTRY_LIMIT_REASON = 'More viewings, notes or titles than a library can hold';

export interface UploadPlan {
  chunks: ImportItem[][];
  /** Every row that no chunk stands for. */
  skipGroups: SkipGroup[];
}

function cleanSkipText(text: string): string {
  return truncateText(removeUnstorableCharacters(text), MAX_SKIP_TEXT_LENGTH);
}

/** Merges groups with equal reasons. Past the limit, the smallest groups become one. */
function mergeSkipGroups(groups: SkipGroup[]): SkipGroup[] {
  const groupsByReason = new Map<string, SkipGroup>();
  for (const { reason, row_count, example } of groups) {
    const group = groupsByReason.get(reason) ?? {
      reason: cleanSkipText(reason),
      example: cleanSkipText(example),
      row_count: 0,
    };
    group.row_count += row_count;
    groupsByReason.set(reason, group);
  }
  const largestGroups = [...groupsByReason.values()].sort(
    (left, right) => right.row_count - left.row_count,
  );
  const otherGroups = largestGroups.splice(UPLOAD_LIMITS.skipGroupCount - 1);
  if (otherGroups.length === 0) return largestGroups;
  const otherRowCount = sumBy(otherGroups, ({ row_count }) => row_count);
  return [
    ...largestGroups,
    { reason: 'Other unreadable rows', example: '', row_count: otherRowCount },
  ];
}

/** Splits `items` into chunks within UPLOAD_LIMITS. An item too large to send is skipped. */
export async function planUpload(
  items: ImportItem[],
  skippedRows: SkippedRow[] = [],
): Promise<UploadPlan> {
  const groups = skippedRows.map(({ file, line, reason }) => ({
    reason,
    row_count: 1,
    example: `${file}, line ${line}`,
  }));
  const chunks: ImportItem[][] = [];
  let chunkByteCount = 0;
  await forEachInChunks(items, (item) => {
    const byteCount = strToU8(JSON.stringify(item)).length;
    const chunk = chunks.at(-1);
    if (byteCount > UPLOAD_LIMITS.itemBytes) {
      groups.push({ reason: ENTRY_LIMIT_REASON, row_count: item.row_count, example: item.title });
    } else if (
      chunk &&
      chunk.length < UPLOAD_LIMITS.itemsPerChunk &&
      chunkByteCount + byteCount <= UPLOAD_LIMITS.chunkBytes
    ) {
      chunk.push(item);
      chunkByteCount += byteCount;
    } else {
      chunks.push([item]);
      chunkByteCount = byteCount;
    }
  });
  return { chunks, skipGroups: mergeSkipGroups(groups) };
}

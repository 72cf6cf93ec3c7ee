import type { TitleKey } from '@tracker/core/catalogue';
import { mergeMemberRecords, mergeTitleRecords, type TitleRecord } from '@tracker/core/library';
import {
  getHighestStamp,
  isMemberRecordWithinLimits,
  isTitleRecordWithinLimits,
  MAX_RECORDS_PER_MEMBER,
  patchSchema,
  SERVER_STAMP_TOLERANCE_MS,
  type Patch,
  type Refusal,
} from '@tracker/core/sync';
import { isEqual, uniq } from 'es-toolkit';
import type { Platform } from '../../platform/platform.ts';
import type { Snapshot, TitleScope } from './queries.ts';
import { updateLibrary, type Update, type UpdateResult } from './update-library.ts';

type PatchUpdate = Update & { refusals: Refusal[] };

function mergePatches(snapshot: Snapshot, patches: (Patch | null)[], now: number): PatchUpdate {
  const records = new Map<TitleKey, TitleRecord>();
  let { memberRecord } = snapshot;
  let recordCount = snapshot.head.record_count;

  /** Merges both parts of `patch`, or neither and returns the reason. */
  function mergePatch(patch: Patch | null): Refusal['reason'] | undefined {
    if (!patch) return 'invalid';
    if (getHighestStamp(patch) > now + SERVER_STAMP_TOLERANCE_MS) return 'future_stamp';

    const mergedMemberRecord = patch.member && mergeMemberRecords(memberRecord, patch.member);
    if (mergedMemberRecord && !isMemberRecordWithinLimits(mergedMemberRecord)) {
      return 'limit_exceeded';
    }
    if (patch.title) {
      const titleKey = patch.title.title_key;
      const stored = snapshot.titles.get(titleKey);
      const record = records.get(titleKey) ?? stored?.record ?? { title_key: titleKey };
      const mergedRecord = mergeTitleRecords(record, patch.title);
      const isNew = !records.has(titleKey) && stored?.titleVersion === null;
      if (isNew && recordCount >= MAX_RECORDS_PER_MEMBER) return 'limit_exceeded';
      if (!isTitleRecordWithinLimits(mergedRecord)) return 'limit_exceeded';
      if (isNew) recordCount += 1;
      if (!isEqual(mergedRecord, record)) records.set(titleKey, mergedRecord);
    }
    memberRecord = mergedMemberRecord ?? memberRecord;
    return undefined;
  }

  const refusals: Refusal[] = [];
  for (const [index, patch] of patches.entries()) {
    const reason = mergePatch(patch);
    if (reason) refusals.push({ index, reason });
  }
  return { records: [...records.values()], memberRecord, refusals };
}

export function getPatchScope(patches: (Patch | null)[]): TitleScope {
  return {
    titleKeys: uniq(patches.flatMap((patch) => patch?.title?.title_key ?? [])),
    includesMemberRecord: patches.some((patch) => patch?.member),
  };
}

/** `patches` are outputs of `patchSchema`, with null for each that failed it. */
export function writeParsedPatches(
  platform: Platform,
  userId: string,
  patches: (Patch | null)[],
  prefetchedSnapshot?: Snapshot,
): Promise<UpdateResult<PatchUpdate>> {
  return updateLibrary(
    platform,
    userId,
    getPatchScope(patches),
    (snapshot) => mergePatches(snapshot, patches, platform.getNow()),
    prefetchedSnapshot,
  );
}

/** Merges `patches` into the member's library in one atomic write, exactly as POST /sync does. */
export async function applyPatches(
  platform: Platform,
  userId: string,
  patches: Patch[],
): Promise<Refusal[]> {
  const parsedPatches = patches.map((patch) => patchSchema.safeParse(patch).data ?? null);
  const { update } = await writeParsedPatches(platform, userId, parsedPatches);
  return update.refusals;
}

import { MINUTE_MS } from '../common/index.ts';
import {
  combineMemberCells,
  combineTitleCells,
  MIN_MEMBER_STAMP,
  type CellCombiner,
} from '../library/index.ts';
import type { Patch } from './patch.ts';

/** A device sends no stamp that is further than this past the last server time it received. */
export const DEVICE_STAMP_TOLERANCE_MS = MINUTE_MS;
/** The server refuses a stamp further ahead than this. The margin covers skew between servers. */
export const SERVER_STAMP_TOLERANCE_MS = 5 * MINUTE_MS;

/** Calls `mapCell` with each cell of `patch` as its first argument. The result has only cells. */
function mapCells({ title, member }: Patch, mapCell: CellCombiner): Patch {
  return {
    title: title && combineTitleCells(title, { title_key: title.title_key }, mapCell),
    member: member && combineMemberCells(member, {}, mapCell),
  };
}

/** Zero when `patch` is empty. */
export function getHighestStamp(patch: Patch): number {
  let highestStamp = Math.max(patch.title?.removed_at ?? 0, patch.title?.add_undone_at ?? 0);
  mapCells(patch, (cell) => {
    highestStamp = Math.max(highestStamp, cell?.stamp ?? 0);
    return undefined;
  });
  return highestStamp;
}

/** The stamp of an edit made at `now`. For any `now`, it is above every stamp in `records`. */
export function createStamp(now: number, records: Patch): number {
  return Math.max(now, getHighestStamp(records) + 1, MIN_MEMBER_STAMP);
}

export function restampPatch(patch: Patch, stamp: number): Patch {
  const { title, member } = mapCells(patch, (cell) => cell && { ...cell, stamp });
  if (title && patch.title?.removed_at) title.removed_at = stamp;
  if (title && patch.title?.add_undone_at) title.add_undone_at = stamp;
  return { title, member };
}

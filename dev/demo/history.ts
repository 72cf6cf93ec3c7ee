import type { TitleKey, TitleType, TrackedTitle } from '@tracker/core/catalogue';
import { DAY_MS, getLocalDate } from '@tracker/core/common';
import {
  mergeMemberRecords,
  mergeTitleRecords,
  type MemberRecord,
  type TitleAction,
  type TitleRecord,
} from '@tracker/core/library';
import { createTitleActionContext, type ActionTime, type Patch } from '@tracker/core/sync';
import { applyPatches, readLibrary } from '../../apps/server/src/features/library/index.ts';
import type { DemoContext, DemoMember } from './context.ts';

/** A tap on the sample title called `name`, made `daysAgo` days before now. */
export interface HistoryEvent {
  type: TitleType;
  name: string;
  daysAgo: number;
  action: TitleAction;
}

interface Library {
  records: Map<TitleKey, TitleRecord>;
  memberRecord: MemberRecord;
}

/** Runs `action` as a device would at `now`, and merges its patch into `library`. */
function applyAction(
  library: Library,
  title: TrackedTitle,
  action: TitleAction,
  time: ActionTime,
): Patch {
  const { records, memberRecord } = library;
  const context = createTitleActionContext(library, title, time);
  const patch = action(context);
  if (patch.title) records.set(title.id, mergeTitleRecords(context.record, patch.title));
  if (patch.member) library.memberRecord = mergeMemberRecords(memberRecord, patch.member);
  return patch;
}

/** Writes `events`, oldest first, skipping titles that the catalogue in use lacks. */
export async function replayHistory(
  context: DemoContext,
  member: DemoMember,
  events: HistoryEvent[],
): Promise<void> {
  const { platform } = context;
  const { records, memberRecord } = await readLibrary(platform.db, member.id);
  const library: Library = {
    records: new Map(records.map((record) => [record.title_key, record])),
    memberRecord,
  };

  const patches: Patch[] = [];
  for (const event of events.toSorted((first, second) => second.daysAgo - first.daysAgo)) {
    const title = await context.findTitle(event.type, event.name);
    if (!title) continue;
    const now = platform.getNow() - event.daysAgo * DAY_MS;
    const today = getLocalDate(now, member.timeZone);
    patches.push(applyAction(library, title, event.action, { now, today }));
  }

  const refusals = await applyPatches(platform, member.id, patches);
  if (refusals.length > 0) throw new Error(`Patches were refused: ${JSON.stringify(refusals)}`);
}

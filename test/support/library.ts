import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import { getLocalDate } from '@tracker/core/common';
import {
  mergeMemberRecords,
  mergeTitleRecords,
  type MemberAction,
  type MemberRecord,
  type TitleAction,
  type TitleRecord,
} from '@tracker/core/library';
import {
  createMemberActionContext,
  createTitleActionContext,
  createUnknownTitle,
  MAX_PATCHES_PER_REQUEST,
  syncRoute,
  unpackSyncReply,
  type Cursor,
  type Patch,
  type SyncReply,
  type UnpackedSyncReply,
} from '@tracker/core/sync';
import { chunk } from 'es-toolkit';
import type { TestMember } from './members.ts';

type Member = Pick<TestMember, 'api'>;

/** Everything that a newly installed app would pull. */
export async function pullLibrary({ api }: Member) {
  const records = new Map<TitleKey, TitleRecord>();
  const titles = new Map<TitleKey, TrackedTitle>();
  let memberRecord: MemberRecord = {};
  let cursor: Cursor | null = null;
  let reply: UnpackedSyncReply;
  do {
    reply = unpackSyncReply(await api.callRoute(syncRoute, { body: { cursor, patches: [] } }));
    for (const record of reply.records) records.set(record.title_key, record);
    for (const title of reply.titles) titles.set(title.id, title);
    memberRecord = reply.member_record ?? memberRecord;
    cursor = reply.cursor;
  } while (reply.has_more);
  return { records, titles, memberRecord, cursor, serverTime: reply.server_time };
}

export async function pullTopTen(member: Member) {
  return (await pullLibrary(member)).memberRecord.top_ten?.value;
}

/** Throws if the server refuses any patch. */
export async function pushPatches({ api }: Member, patches: Patch[]) {
  let cursor: Cursor | null = null;
  for (const batch of chunk(patches, MAX_PATCHES_PER_REQUEST)) {
    const reply: SyncReply = await api.callRoute(syncRoute, { body: { cursor, patches: batch } });
    if (reply.refusals.length > 0) throw new Error(`Refused: ${JSON.stringify(reply.refusals)}`);
    cursor = reply.cursor;
  }
}

/** A key stands for the title as the member has pulled it. Bulk marks need a title's schedule. */
type TitleEdit = [title: TitleKey | TrackedTitle, ...actions: TitleAction[]];

/** Runs the actions in order, as taps at the server's time, and sends their patches. */
export async function editTitles(member: Member, edits: TitleEdit[]) {
  const library = await pullLibrary(member);
  const time = { now: library.serverTime, today: getLocalDate(library.serverTime, 'UTC') };
  const patches: Patch[] = [];
  for (const [titleOrKey, ...actions] of edits) {
    const title =
      typeof titleOrKey === 'string'
        ? (library.titles.get(titleOrKey) ?? createUnknownTitle(titleOrKey))
        : titleOrKey;
    for (const action of actions) {
      const context = createTitleActionContext(library, title, time);
      const patch = action(context);
      if (patch.title)
        library.records.set(title.id, mergeTitleRecords(context.record, patch.title));
      library.memberRecord = mergeMemberRecords(library.memberRecord, patch.member ?? {});
      patches.push(patch);
    }
  }
  await pushPatches(member, patches);
}

/** For example `editTitle(member, 'film:438631', (context) => setRating(context, 8))`. */
export function editTitle(member: Member, ...edit: TitleEdit) {
  return editTitles(member, [edit]);
}

export async function editMember(member: Member, action: MemberAction) {
  const library = await pullLibrary(member);
  const time = { now: library.serverTime, today: getLocalDate(library.serverTime, 'UTC') };
  await pushPatches(member, [action(createMemberActionContext(library, time))]);
}

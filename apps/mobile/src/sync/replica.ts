import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import {
  memberRecordSchema,
  mergeMemberRecords,
  mergeTitleRecords,
  type MemberRecord,
  type TitleRecord,
} from '@tracker/core/library';
import {
  createStartCursor,
  cursorSchema,
  type Cursor,
  type Patch,
  type UnpackedSyncReply,
} from '@tracker/core/sync';
import { isEqual } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { getShardKey, packShard, unpackShard, type StoredShard } from './shard.ts';
import type { MemberStorage } from './storage.ts';

const MANIFEST_KEY = 'manifest';
/** Apart from the manifest, which every edit rewrites, because lists can make it large. */
const MEMBER_RECORD_KEY = 'member_record';

const manifestSchema = z.object({
  cursor: cursorSchema.nullable(),
  is_complete: z.boolean(),
  member_record_revision: z.string(),
  shard_revisions: z.record(z.string(), z.string()),
});
type Manifest = z.infer<typeof manifestSchema>;

const storedMemberRecordSchema = z.object({ revision: z.string(), record: memberRecordSchema });
type StoredMemberRecord = z.infer<typeof storedMemberRecordSchema>;

/** The device's copy of what the server has confirmed. All of it can be pulled again. */
export class Replica {
  cursor: Cursor | null = null;
  /** Whether a pull has reached its last page. */
  isComplete = false;
  memberRecord: MemberRecord = {};

  private readonly recordsByShard = new Map<string, Map<TitleKey, TitleRecord>>();
  private readonly titles = new Map<TitleKey, TrackedTitle>();
  private readonly unsavedShardKeys = new Set<string>();
  private savedManifest: Manifest | undefined;
  private savedMemberRecord: StoredMemberRecord | undefined;

  constructor(private readonly storage: MemberStorage) {}

  getRecord(titleKey: TitleKey): TitleRecord {
    return this.recordsByShard.get(getShardKey(titleKey))?.get(titleKey) ?? { title_key: titleKey };
  }

  listRecords(): TitleRecord[] {
    return [...this.recordsByShard.values()].flatMap((records) => [...records.values()]);
  }

  getTitle(titleKey: TitleKey): TrackedTitle | undefined {
    return this.titles.get(titleKey);
  }

  /**
   * Keeps a title that came from a screen only if it fills a gap, since it may be older than the
   * pulled one. Returns whether it was kept.
   */
  offerTitle(title: TrackedTitle): boolean {
    const knownTitle = this.titles.get(title.id);
    const fillsGap = !knownTitle || (knownTitle.schedule.length === 0 && title.schedule.length > 0);
    if (fillsGap) this.titles.set(title.id, title);
    return fillsGap;
  }

  mergeAcceptedPatch({ title, member }: Patch): void {
    if (title) this.setRecord(mergeTitleRecords(this.getRecord(title.title_key), title));
    if (member) this.memberRecord = mergeMemberRecords(this.memberRecord, member);
  }

  /** Pulled records replace their copies, because undoing an import deletes cells. */
  applyPage(page: UnpackedSyncReply): void {
    for (const record of page.records) this.setRecord(record);
    for (const title of page.titles) {
      const scheduleSource =
        title.schedule.length > 0 ? title : (this.titles.get(title.id) ?? title);
      this.titles.set(title.id, { ...title, schedule: scheduleSource.schedule });
    }
    this.memberRecord = page.member_record ?? this.memberRecord;
    this.cursor = page.cursor;
    this.isComplete ||= !page.has_more;
  }

  /** Never rejects: it keeps whatever is readable, and rewinds the cursor to pull the rest. */
  async load(): Promise<void> {
    const storedManifest = await this.storage.readValue(MANIFEST_KEY).catch(() => undefined);
    const manifest = manifestSchema.safeParse(storedManifest).data;
    if (!manifest?.cursor) return;

    await Promise.all([
      this.loadMemberRecord(),
      ...Object.entries(manifest.shard_revisions).map(async ([shardKey, expectedRevision]) => {
        // Another revision comes from a crash between two writes, or from a second tab.
        const revision = await this.loadShard(shardKey).catch(() => undefined);
        if (revision !== expectedRevision) this.unsavedShardKeys.add(shardKey);
      }),
    ]);
    const isIntact =
      this.unsavedShardKeys.size === 0 &&
      this.savedMemberRecord?.revision === manifest.member_record_revision;
    this.savedManifest = manifest;
    this.cursor = isIntact ? manifest.cursor : createStartCursor(manifest.cursor.checkpoint);
    this.isComplete = isIntact && manifest.is_complete;
  }

  /** Writes the changed records, then the cursor. Records must not change until it has settled. */
  async save(): Promise<void> {
    const revision = createUuid();
    const storedMemberRecord =
      this.savedMemberRecord?.record === this.memberRecord
        ? this.savedMemberRecord
        : { revision, record: this.memberRecord };
    const manifest: Manifest = {
      cursor: this.cursor,
      is_complete: this.isComplete,
      member_record_revision: storedMemberRecord.revision,
      shard_revisions: { ...this.savedManifest?.shard_revisions },
    };
    const changedPairs: [string, StoredShard | StoredMemberRecord][] = [];
    if (storedMemberRecord !== this.savedMemberRecord) {
      changedPairs.push([MEMBER_RECORD_KEY, storedMemberRecord]);
    }
    for (const shardKey of this.unsavedShardKeys) {
      const records = [...(this.recordsByShard.get(shardKey)?.values() ?? [])];
      const items = records.map((record) => ({ record, title: this.titles.get(record.title_key) }));
      changedPairs.push([shardKey, packShard(items, revision)]);
      manifest.shard_revisions[shardKey] = revision;
    }
    if (isEqual(manifest, this.savedManifest)) return;

    await this.storage.writeValues([...changedPairs, [MANIFEST_KEY, manifest]]);
    this.savedManifest = manifest;
    this.savedMemberRecord = storedMemberRecord;
    this.unsavedShardKeys.clear();
  }

  /** Frees storage. It is always the same shard, so repeated calls cannot empty the cache. */
  async evictShard(): Promise<void> {
    const [shardKey] = Object.keys(this.savedManifest?.shard_revisions ?? {});
    if (!shardKey) return;
    await this.storage.deleteValues([shardKey]);
    this.unsavedShardKeys.add(shardKey);
  }

  private async loadMemberRecord(): Promise<void> {
    const storedValue = await this.storage.readValue(MEMBER_RECORD_KEY).catch(() => undefined);
    this.savedMemberRecord = storedMemberRecordSchema.safeParse(storedValue).data;
    this.memberRecord = this.savedMemberRecord?.record ?? {};
  }

  /** Resolves to the shard's revision. Rejects when the shard is missing or unreadable. */
  private async loadShard(shardKey: string): Promise<string> {
    const shard = (await this.storage.readValue(shardKey)) as StoredShard;
    const records = new Map<TitleKey, TitleRecord>();
    for (const { record, title } of unpackShard(shard)) {
      records.set(record.title_key, record);
      if (title) this.titles.set(title.id, title);
    }
    this.recordsByShard.set(shardKey, records);
    return shard.revision;
  }

  private setRecord(record: TitleRecord): void {
    const shardKey = getShardKey(record.title_key);
    const records = this.recordsByShard.get(shardKey) ?? new Map<TitleKey, TitleRecord>();
    this.recordsByShard.set(shardKey, records.set(record.title_key, record));
    this.unsavedShardKeys.add(shardKey);
  }
}

import { getTitleType, type TitleKey, type TrackedTitle } from '@tracker/core/catalogue';
import type { TitleRecord } from '@tracker/core/library';
import { isTitleTracked, packRecord, unpackRecord, type PackedRecord } from '@tracker/core/sync';

const SHARD_COUNT = 64;

/** The stored order of a title's fields. Its id and type follow from its record. */
const TITLE_FIELDS = [
  'title',
  'year',
  'poster_url',
  'genres',
  'authors',
  'runtime_min',
  'page_count',
  'release_date',
  'schedule',
] as const satisfies (keyof TrackedTitle)[];

export interface ShardItem {
  record: TitleRecord;
  title: TrackedTitle | undefined;
}

export interface StoredShard {
  /** Identifies the write. The manifest names the revision that goes with its cursor. */
  revision: string;
  items: [record: PackedRecord<TitleRecord>, titleFields: unknown[] | null][];
}

export function getShardKey(titleKey: TitleKey): string {
  let hash = 0;
  for (let index = 0; index < titleKey.length; index += 1) {
    hash = (hash * 31 + titleKey.charCodeAt(index)) % 65_521;
  }
  return `shard.${hash % SHARD_COUNT}`;
}

export function packShard(items: ShardItem[], revision: string): StoredShard {
  return {
    revision,
    items: items.map(({ record, title }) => [
      packRecord(record),
      title && isTitleTracked(record) ? TITLE_FIELDS.map((field) => title[field]) : null,
    ]),
  };
}

function unpackTitle(titleKey: TitleKey, titleFields: unknown[]): TrackedTitle {
  const title: Record<string, unknown> = { id: titleKey, type: getTitleType(titleKey) };
  TITLE_FIELDS.forEach((field, index) => {
    title[field] = titleFields[index];
  });
  return title as Pick<TrackedTitle, 'id' | 'type' | (typeof TITLE_FIELDS)[number]>;
}

export function unpackShard({ items }: StoredShard): ShardItem[] {
  return items.map(([packedRecord, titleFields]) => {
    const record = unpackRecord<TitleRecord>(packedRecord);
    return { record, title: titleFields ? unpackTitle(record.title_key, titleFields) : undefined };
  });
}

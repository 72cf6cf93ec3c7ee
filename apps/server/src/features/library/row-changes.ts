import {
  combineCellMaps,
  parseEpisodeKey,
  TOP_TEN_SIZE,
  UNKNOWN_DATE,
  type Cell,
  type CellMap,
  type MemberRecord,
  type Status,
  type TitleRecord,
} from '@tracker/core/library';
import { getActivityChanges, pickDifferingCell, pickUnmatchedCell } from '@tracker/core/sync';
import { isEqual, range } from 'es-toolkit';
import { createDelete, createUpsert, type RowChange } from './write-statement.ts';

function getCellColumns({ stamp, source }: Cell<unknown>): {
  stamp: number;
  source: number | null;
} {
  return { stamp, source: source ?? null };
}

/** Each key whose cell differs between the maps, with its new cell unless it was deleted. */
function listChangedCells<Value>(
  before: CellMap<Value> | undefined,
  after: CellMap<Value> | undefined,
): [key: string, cell?: Cell<Value>][] {
  const deletedKeys = Object.keys(combineCellMaps(before, after, pickUnmatchedCell) ?? {});
  return [
    ...Object.entries(combineCellMaps(after, before, pickDifferingCell) ?? {}),
    ...deletedKeys.map((key): [string] => [key]),
  ];
}

/** Changes to the tables that hold a title record's cell maps. */
export function listTitleCellChanges(before: TitleRecord, after: TitleRecord): RowChange[] {
  const { title_key } = after;
  const marks = listChangedCells(before.marks, after.marks).map(([episodeKey, cell]) => {
    const key = { title_key, ...parseEpisodeKey(episodeKey) };
    if (!cell) return createDelete('episode_marks', key);
    return createUpsert('episode_marks', {
      ...key,
      is_watched: cell.value !== null,
      watched_on: cell.value === UNKNOWN_DATE ? null : cell.value,
      ...getCellColumns(cell),
    });
  });
  const viewings = listChangedCells(before.viewings, after.viewings).map(([id, cell]) => {
    if (!cell) return createDelete('viewings', { title_key, id });
    return createUpsert('viewings', {
      title_key,
      id,
      is_deleted: cell.value === null,
      viewed_on: cell.value?.viewed_on ?? null,
      rating: cell.value?.rating ?? null,
      note: cell.value?.note ?? null,
      ...getCellColumns(cell),
    });
  });
  const listItems = listChangedCells(before.list_positions, after.list_positions).map(
    ([list_id, cell]) => {
      const key = { title_key, list_id };
      if (!cell) return createDelete('list_items', key);
      return createUpsert('list_items', { ...key, position: cell.value, ...getCellColumns(cell) });
    },
  );
  return [...marks, ...viewings, ...listItems];
}

/** `status` is the effective status of `after`, or null when it is not in the library. */
export function listActivityChanges(
  before: TitleRecord,
  after: TitleRecord,
  status: Status | null,
  timeZone: string,
): RowChange[] {
  const { title_key } = after;
  if (!status) return [createDelete('activities', { title_key })];
  const { activities, clearedDates } = getActivityChanges(before, after, { status, timeZone });
  return [
    ...activities.map((activity) =>
      createUpsert('activities', {
        title_key,
        local_date: activity.date,
        occurred_at: new Date(activity.occurredAt),
        kind: activity.kind,
        rating: activity.rating,
        has_comment: activity.hasComment,
        episode_count: activity.episodeCount,
        last_season: activity.lastEpisode?.season ?? null,
        last_episode: activity.lastEpisode?.episode ?? null,
      }),
    ),
    ...clearedDates.map((date) => createDelete('activities', { title_key, local_date: date })),
  ];
}

function listTopTenChanges(cell: MemberRecord['top_ten']): RowChange[] {
  const items = range(1, TOP_TEN_SIZE + 1).map((position) => {
    const titleKey = cell?.value?.[position - 1];
    return titleKey
      ? createUpsert('top_ten_items', { position, title_key: titleKey })
      : createDelete('top_ten_items', { position });
  });
  const topTen = cell
    ? createUpsert('top_tens', { is_cleared: cell.value === null, ...getCellColumns(cell) })
    : createDelete('top_tens', {});
  return [topTen, ...items];
}

function createSpoilerChange(cell: MemberRecord['hides_spoilers']): RowChange {
  return cell
    ? createUpsert('spoiler_settings', { hides_spoilers: cell.value, ...getCellColumns(cell) })
    : createDelete('spoiler_settings', {});
}

export function listMemberCellChanges(before: MemberRecord, after: MemberRecord): RowChange[] {
  const topTen = isEqual(before.top_ten, after.top_ten) ? [] : listTopTenChanges(after.top_ten);
  const lists = listChangedCells(before.lists, after.lists).map(([id, cell]) => {
    if (!cell) return createDelete('lists', { id });
    return createUpsert('lists', { id, name: cell.value, ...getCellColumns(cell) });
  });
  const sharing = listChangedCells(before.list_sharing, after.list_sharing).map(([id, cell]) => {
    const key = { list_id: id };
    if (!cell) return createDelete('list_sharing', key);
    return createUpsert('list_sharing', { ...key, is_shared: cell.value, ...getCellColumns(cell) });
  });
  const goals = listChangedCells(before.reading_goals, after.reading_goals).map(([year, cell]) => {
    const key = { year: Number(year) };
    if (!cell) return createDelete('reading_goals', key);
    return createUpsert('reading_goals', {
      ...key,
      book_count: cell.value,
      ...getCellColumns(cell),
    });
  });
  const spoilerSettings = isEqual(before.hides_spoilers, after.hides_spoilers)
    ? []
    : [createSpoilerChange(after.hides_spoilers)];
  return [...topTen, ...lists, ...sharing, ...goals, ...spoilerSettings];
}

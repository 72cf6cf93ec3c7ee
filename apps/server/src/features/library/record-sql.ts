// SQL that selects records, packed one by one or as a page's columns.
import type { CellField, CellMapField } from '@tracker/core/sync';

function selectCellMap(key: string, value: string, rows: string): string {
  return `(select json_object_agg(${key}, json_build_array(${value}, stamp, source)) from ${rows})`;
}

function selectMilliseconds(column: string): string {
  return `(date_part('epoch', ${column}) * 1000)::bigint`;
}

const OF_MEMBER = 'where user_id = libraries.user_id';
const OF_ENTRY = 'where user_id = entries.user_id and title_key = entries.title_key';

const ADDED_AT = `case when not is_added_at_unknown then ${selectMilliseconds('added_at')} end`;
const STATUS = `case when status_choice is not null then
  json_build_object('choice', status_choice, 'finished_at', ${selectMilliseconds('finished_at')}) end`;
const COMMENT = `case when comment is not null
  then json_build_object('text', comment, 'is_spoiler', is_spoiler) end`;
const MARK = `case when is_watched then coalesce(watched_on::text, 'unknown') end`;
const VIEWING = `case when not is_deleted
  then json_build_object('viewed_on', viewed_on, 'rating', rating, 'note', note) end`;
const TOP_TEN = `case when not is_cleared
  then array(select title_key from top_ten_items ${OF_MEMBER} order by position) end`;

/** The cells that `entries` holds. `prefix` starts the names of the stamp and source columns. */
const CELLS = Object.entries({
  added_at: { prefix: 'added_at', value: ADDED_AT },
  status: { prefix: 'status', value: STATUS },
  rating: { prefix: 'rating', value: 'rating' },
  comment: { prefix: 'comment', value: COMMENT },
  reading_progress: { prefix: 'reading_progress', value: 'reading_progress' },
  page_count: { prefix: 'page_count', value: 'page_count' },
  is_private: { prefix: 'privacy', value: 'privacy_choice' },
} satisfies Record<CellField, unknown>);

const CELL_MAPS = {
  marks: { table: 'episode_marks', key: "season || ':' || episode", value: MARK },
  viewings: { table: 'viewings', key: 'id', value: VIEWING },
  list_positions: { table: 'list_items', key: 'list_id', value: 'position' },
} satisfies Record<CellMapField, unknown>;

const PACKED_CELLS = CELLS.map(
  ([field, { prefix, value }]) => `case when ${prefix}_stamp is not null
    then json_build_array(${value}, ${prefix}_stamp, ${prefix}_source) end as ${field}`,
);
const PACKED_CELL_MAPS = Object.entries(CELL_MAPS).map(
  ([field, { table, key, value }]) =>
    `${selectCellMap(key, value, `${table} ${OF_ENTRY}`)} as ${field}`,
);

/** An expression for the packed TitleRecord of the enclosing query's `entries` row. */
export const TITLE_RECORD_SQL = `(select row_to_json(record) from (
  select title_key, removed_stamp as removed_at, add_undone_stamp as add_undone_at,
    ${PACKED_CELLS.join()}, ${PACKED_CELL_MAPS.join()}
) as record)`;

const CELL_VALUES = CELLS.map(([field, { value }]) => `${value} as ${field}`);
const CELL_MAP_VALUES = Object.entries(CELL_MAPS).map(
  ([field, { table, key, value }]) => `(select coalesce(json_object_agg(${key}, ${value}), '{}')
    from ${table} ${OF_ENTRY} and ${value} is not null) as ${field}`,
);

/** An expression for the TitleValues of the enclosing query's `entries` row. */
export const TITLE_VALUES_SQL = `(select row_to_json(title_values) from (
  select added_at is not null as is_in_library, ${CELL_VALUES.join()}, ${CELL_MAP_VALUES.join()}
) as title_values)`;

/** The aggregates of one SELECT see rows in the same order, so their arrays line up. */
function selectCellColumns(aggregates: string, rows: string): string {
  return `(select row_to_json(cells) from (
    select array_agg(record_index) as record_indexes, ${aggregates} from ${rows} having count(*) > 0
  ) as cells)`;
}

const CELL_COLUMNS = CELLS.map(([field, { prefix, value }]) => {
  const aggregates = `array_agg(${value}) as values,
    array_agg(${prefix}_stamp) as stamps, array_agg(${prefix}_source) as sources`;
  return `${selectCellColumns(aggregates, `page where ${prefix}_stamp is not null`)} as ${field}`;
});

const CELL_MAP_COLUMNS = Object.entries(CELL_MAPS).map(([field, { table, key, value }]) => {
  const aggregates = `array_agg(key) as keys, array_agg(value) as values,
    array_agg(stamp) as stamps, array_agg(source) as sources`;
  // OFFSET keeps this one index look-up per entry, so a short page never scans the whole library.
  const rows = `page as entries, lateral (
    select ${key} as key, ${value} as value, stamp, source from ${table} ${OF_ENTRY} offset 0
  ) as cell`;
  return `${selectCellColumns(aggregates, rows)} as ${field}`;
});

/**
 * An expression for the RecordColumns of `page` without the cell maps, or null if `page` is empty.
 * `page` is a CTE of `entries` rows, with each row's zero-based number in it as `record_index`.
 */
export const RECORD_COLUMNS_SQL = `(select row_to_json(records) from (
  select array_agg(title_key) as title_key, array_agg(removed_stamp) as removed_at,
    array_agg(add_undone_stamp) as add_undone_at,
    ${CELL_COLUMNS.join()}
  from page having count(*) > 0
) as records)`;

/** One output column for each cell map, which RECORD_COLUMNS_SQL omits. */
export const CELL_MAP_COLUMNS_SQL = CELL_MAP_COLUMNS.join();

/** An expression for the packed MemberRecord of the enclosing query's `libraries` row. */
export const MEMBER_RECORD_SQL = `json_build_object(
  'top_ten', (select json_build_array(${TOP_TEN}, stamp, source) from top_tens ${OF_MEMBER}),
  'lists', ${selectCellMap('id', 'name', `lists ${OF_MEMBER}`)},
  'list_sharing', ${selectCellMap('list_id', 'is_shared', `list_sharing ${OF_MEMBER}`)},
  'reading_goals', ${selectCellMap('year', 'book_count', `reading_goals ${OF_MEMBER}`)},
  'hides_spoilers',
    (select json_build_array(hides_spoilers, stamp, source) from spoiler_settings ${OF_MEMBER})
)`;

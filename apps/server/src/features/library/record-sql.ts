// SQL that selects records in their packed form. `$1` is the member's id throughout.

function selectCell(name: string, value: string): string {
  return `case when ${name}_stamp is not null
    then json_build_array(${value}, ${name}_stamp, ${name}_source) end`;
}

function selectCellMap(key: string, value: string, rows: string): string {
  return `(select json_object_agg(${key}, json_build_array(${value}, stamp, source)) from ${rows})`;
}

function selectMilliseconds(column: string): string {
  return `(date_part('epoch', ${column}) * 1000)::bigint`;
}

const OF_MEMBER = 'where user_id = $1';
const OF_ENTRY = 'where user_id = entries.user_id and title_key = entries.title_key';

const ADDED_AT = `case when not is_added_at_unknown then ${selectMilliseconds('added_at')} end`;
const STATUS = `case when status_choice is not null then
  json_build_object('choice', status_choice, 'finished_at', ${selectMilliseconds('finished_at')}) end`;
const COMMENT = `case when comment is not null
  then json_build_object('text', comment, 'is_spoiler', is_spoiler) end`;
const MARK = `case when is_watched then coalesce(to_json(watched_on), '"unknown"') end`;
const VIEWING = `case when not is_deleted
  then json_build_object('viewed_on', viewed_on, 'rating', rating, 'note', note) end`;
const LIST = `case when name is not null
  then json_build_object('name', name, 'is_shared', is_shared) end`;
const TOP_TEN = `case when not is_cleared
  then array(select title_key from top_ten_items ${OF_MEMBER} order by position) end`;

/** An expression for the packed TitleRecord of the enclosing query's `entries` row. */
export const TITLE_RECORD_SQL = `(select row_to_json(record) from (select
  title_key,
  removed_stamp as removed_at,
  ${selectCell('added_at', ADDED_AT)} as added_at,
  ${selectCell('status', STATUS)} as status,
  ${selectCell('rating', 'rating')} as rating,
  ${selectCell('comment', COMMENT)} as comment,
  ${selectCell('reading_progress', 'reading_progress')} as reading_progress,
  ${selectCell('page_count', 'page_count')} as page_count,
  ${selectCell('privacy', 'privacy_choice')} as is_private,
  ${selectCellMap("season || ':' || episode", MARK, `episode_marks ${OF_ENTRY}`)} as marks,
  ${selectCellMap('id', VIEWING, `viewings ${OF_ENTRY}`)} as viewings,
  ${selectCellMap('list_id', 'position', `list_items ${OF_ENTRY}`)} as list_positions
) as record)`;

/** An expression for the packed MemberRecord. */
export const MEMBER_RECORD_SQL = `json_build_object(
  'top_ten', (select json_build_array(${TOP_TEN}, stamp, source) from top_tens ${OF_MEMBER}),
  'lists', ${selectCellMap('id', LIST, `lists ${OF_MEMBER}`)},
  'reading_goals', ${selectCellMap('year', 'book_count', `reading_goals ${OF_MEMBER}`)},
  'hides_spoilers',
    (select json_build_array(hides_spoilers, stamp, source) from spoiler_settings ${OF_MEMBER})
)`;

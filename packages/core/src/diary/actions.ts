import {
  countDaysBetween,
  DAY_MS,
  removeUnstorableCharacters,
  type LocalDate,
} from '../common/index.ts';
import {
  createEntryPatch,
  createEpisodeKey,
  createTitlePatch,
  getStatusChoice,
  isEpisodeMarked,
  UNKNOWN_DATE,
  type CellMap,
  type EpisodeNumber,
  type TitleActionContext,
  type TitleRecord,
  type Viewing,
} from '../library/index.ts';
import type { Patch } from '../sync/index.ts';
import { listViewings } from './viewings.ts';

type ImpliedCells = Pick<TitleRecord, 'status' | 'reading_progress' | 'rating'>;

function limitToToday(date: LocalDate | null, today: LocalDate): LocalDate | null {
  return date !== null && date > today ? today : date;
}

function getLatestDate(cells: CellMap<Viewing> | undefined): LocalDate | null {
  return listViewings(cells)[0]?.viewed_on ?? null;
}

/** The current time of day on `date`. Null when `date` is unknown or precedes the Unix epoch. */
function getTimestampOn({ now, today }: TitleActionContext, date: LocalDate | null): number | null {
  if (date === null) return null;
  const timestamp = now - countDaysBetween(date, today) * DAY_MS;
  return timestamp < 0 ? null : timestamp;
}

function createDoneCells(context: TitleActionContext, date: LocalDate | null): ImpliedCells {
  const value = { choice: 'done', finished_at: getTimestampOn(context, date) } as const;
  return { status: { value, stamp: context.stamp } };
}

/** Keeps `finished_at` of a done title on the date of its latest viewing. */
function createFinishDateCells(
  context: TitleActionContext,
  changedCells: CellMap<Viewing>,
): ImpliedCells {
  const { record } = context;
  const latestDate = getLatestDate({ ...record.viewings, ...changedCells });
  const hasDateChanged = latestDate !== getLatestDate(record.viewings);
  return getStatusChoice(record) === 'done' && hasDateChanged
    ? createDoneCells(context, latestDate)
    : {};
}

/** A new viewing finishes the title, unless it predates the rewatch or reread in progress. */
function createFinishingCells(context: TitleActionContext, viewing: Viewing): ImpliedCells {
  const { record, stamp } = context;
  const choice = getStatusChoice(record);
  const startedAt = record.status?.stamp ?? 0;
  const isBeforeStart = (getTimestampOn(context, viewing.viewed_on) ?? 0) < startedAt - DAY_MS;
  if (choice === 'done' || (choice === 'in_progress' && isBeforeStart)) return {};

  const cells = createDoneCells(context, viewing.viewed_on);
  if (record.reading_progress?.value) cells.reading_progress = { value: null, stamp };
  return cells;
}

/** A new rating of the latest viewing becomes the title's rating. */
function createRatingCells(
  { record, stamp }: TitleActionContext,
  changedCells: CellMap<Viewing>,
): ImpliedCells {
  const [latestViewing] = listViewings({ ...record.viewings, ...changedCells });
  if (!latestViewing || latestViewing.rating === null) return {};
  const { id, rating } = latestViewing;
  return rating === record.viewings?.[id]?.value?.rating
    ? {}
    : { rating: { value: rating, stamp } };
}

/** A future date becomes today, and a blank note becomes null. */
function normalizeViewing(draft: Viewing, today: LocalDate): Viewing {
  return {
    viewed_on: limitToToday(draft.viewed_on, today),
    rating: draft.rating,
    note: removeUnstorableCharacters(draft.note ?? '').trim() || null,
  };
}

/** Logs or replaces a viewing, and writes the status and rating that it implies. */
export function saveViewing(context: TitleActionContext, viewingId: string, draft: Viewing): Patch {
  const { record, today, stamp } = context;
  const viewing = normalizeViewing(draft, today);
  const viewings = { [viewingId]: { value: viewing, stamp } };
  const isNew = !record.viewings?.[viewingId]?.value;
  return createEntryPatch(context, {
    viewings,
    ...createFinishDateCells(context, viewings),
    ...(isNew && createFinishingCells(context, viewing)),
    ...createRatingCells(context, viewings),
  });
}

/** Writes only the viewing. Its date can still change, so it must not finish or rate the title. */
export function saveViewingDraft(
  context: TitleActionContext,
  viewingId: string,
  draft: Viewing,
): Patch {
  const cell = { value: normalizeViewing(draft, context.today), stamp: context.stamp };
  return createEntryPatch(context, { viewings: { [viewingId]: cell } });
}

/** Saves the stored draft as one change from `initialViewing`, which is null for a new viewing. */
export function commitViewingDraft(
  context: TitleActionContext,
  viewingId: string,
  initialViewing: Viewing | null,
): Patch {
  const { record } = context;
  const draftCell = record.viewings?.[viewingId];
  if (!draftCell?.value) return {};
  const viewings = { ...record.viewings, [viewingId]: { ...draftCell, value: initialViewing } };
  return saveViewing({ ...context, record: { ...record, viewings } }, viewingId, draftCell.value);
}

/** The title keeps its status and rating. */
export function deleteViewing(context: TitleActionContext, viewingId: string): Patch {
  const viewings = { [viewingId]: { value: null, stamp: context.stamp } };
  return createTitlePatch(context, { viewings, ...createFinishDateCells(context, viewings) });
}

/** Moves the marked ones among `episodes` to `date`, which is null when unknown. */
export function setEpisodeDates(
  context: TitleActionContext,
  episodes: readonly EpisodeNumber[],
  date: LocalDate | null,
): Patch {
  const { record, today, stamp } = context;
  const cell = { value: limitToToday(date, today) ?? UNKNOWN_DATE, stamp };
  const marks = episodes
    .filter((episode) => isEpisodeMarked(record, episode))
    .map(({ season, episode }) => [createEpisodeKey(season, episode), cell]);
  return marks.length > 0 ? createEntryPatch(context, { marks: Object.fromEntries(marks) }) : {};
}

import { removeUnstorableCharacters } from '../common/index.ts';
import type { Patch } from '../sync/index.ts';
import { createEntryPatch, createTitlePatch, type TitleActionContext } from './action.ts';
import { markAllAiredEpisodes } from './episode-actions.ts';
import { getStatusChoice } from './status.ts';
import type { EntryComment, Status, TitleRecord } from './title-record.ts';

type StatusCells = Pick<TitleRecord, 'status' | 'viewings' | 'reading_progress'>;

function createUnfinishedCells({ stamp }: TitleActionContext, choice: Status): StatusCells {
  return { status: { value: { choice, finished_at: null }, stamp } };
}

/** Finishing a film or book logs it in the diary, at most once a day. */
export function createFinishedCells({
  record,
  now,
  today,
  stamp,
}: TitleActionContext): StatusCells {
  if (record.status?.value?.choice === 'done') {
    return { status: { value: record.status.value, stamp } };
  }
  const cells: StatusCells = { status: { value: { choice: 'done', finished_at: now }, stamp } };
  // The viewing id is the date, so two offline devices that both finish a title log it once.
  const isLoggedToday = Object.entries(record.viewings ?? {}).some(
    ([viewingId, { value }]) => value && (viewingId === today || value.viewed_on === today),
  );
  if (!isLoggedToday) {
    cells.viewings = { [today]: { value: { viewed_on: today, rating: null, note: null }, stamp } };
  }
  // A reread starts from the first page.
  if (record.reading_progress?.value) cells.reading_progress = { value: null, stamp };
  return cells;
}

/** Writes no status cell, so it cannot override a status that another device has set. */
export function addToLibrary(context: TitleActionContext): Patch {
  return createEntryPatch(context, {});
}

export function setStatus(context: TitleActionContext, status: Status): Patch {
  if (status !== 'done') return createEntryPatch(context, createUnfinishedCells(context, status));
  if (context.title.type === 'series') return markAllAiredEpisodes(context);
  return createEntryPatch(context, createFinishedCells(context));
}

function createCellsImpliedByRating(context: TitleActionContext): StatusCells {
  const choice = getStatusChoice(context.record);
  if (context.title.type === 'series') {
    return choice === 'watchlist' ? createUnfinishedCells(context, 'in_progress') : {};
  }
  // A dropped title was not finished, so rating it must not log a viewing.
  return choice === 'dropped' ? {} : createFinishedCells(context);
}

export function setRating(context: TitleActionContext, rating: number): Patch {
  return createEntryPatch(context, {
    ...createCellsImpliedByRating(context),
    rating: { value: rating, stamp: context.stamp },
  });
}

export function clearRating(context: TitleActionContext): Patch {
  return createTitlePatch(context, { rating: { value: null, stamp: context.stamp } });
}

/** Blank text clears the comment. */
export function setComment(context: TitleActionContext, comment: EntryComment): Patch {
  const { stamp } = context;
  const text = removeUnstorableCharacters(comment.text).trim();
  if (text !== '') {
    return createEntryPatch(context, { comment: { value: { ...comment, text }, stamp } });
  }
  // Clearing an absent comment would erase one that this device has not received yet.
  if (!context.record.comment?.value) return {};
  return createTitlePatch(context, { comment: { value: null, stamp } });
}

export function setPrivacy(context: TitleActionContext, isPrivate: boolean): Patch {
  return createTitlePatch(context, { is_private: { value: isPrivate, stamp: context.stamp } });
}

export function removeEntry(context: TitleActionContext): Patch {
  const { title, memberRecord, stamp } = context;
  // `context.topTen` lacks the titles whose records have not been pulled yet.
  const topTen = memberRecord.top_ten?.value ?? [];
  const patch = createTitlePatch(context, { removed_at: stamp });
  if (!topTen.includes(title.id)) return patch;
  const remainingKeys = topTen.filter((titleKey) => titleKey !== title.id);
  return { ...patch, member: { top_ten: { value: remainingKeys, stamp } } };
}

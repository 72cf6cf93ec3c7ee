import { compact, omitBy, partition } from 'es-toolkit';
import type { LocalDate } from '../../common/index.ts';
import {
  MAX_COMMENT_LENGTH,
  MAX_VIEWING_NOTE_LENGTH,
  type Cell,
  type CellMap,
  type Viewing,
} from '../../library/index.ts';
import { hashText } from '../hash-text.ts';
import type { ImportItem } from '../import-item.ts';
import type { ImportTarget } from './import-context.ts';

export function getLatestViewingDate({ viewings }: ImportItem): LocalDate | null {
  return (
    compact(viewings.map(({ viewed_on }) => viewed_on))
      .sort()
      .at(-1) ?? null
  );
}

/** A cleared cell by which an import records that it has stored a note. See `fillViewingCells`. */
export function isNoteMarker({ value, source }: Cell<Viewing>): boolean {
  return value === null && source !== undefined;
}

/** Leaves `note` unchanged when it has `text` already, or has no room for it. */
function appendNote(note: string | null, text: string | null): string | null {
  if (note === null || text === null) return note ?? text;
  const joinedNote = `${note}\n\n${text}`;
  return note.includes(text) || joinedNote.length > MAX_VIEWING_NOTE_LENGTH ? note : joinedNote;
}

export function combineViewings(stored: Viewing, added: Viewing): Viewing {
  return {
    ...stored,
    rating: stored.rating ?? added.rating,
    note: appendNote(stored.note, added.note),
  };
}

/** Returns a function that gives the id under which a viewing is stored: one viewing per day. */
export function createViewingIdResolver(
  storedCells: CellMap<Viewing> = {},
): (viewingId: string, date: LocalDate | null) => string {
  const idsByDate = new Map(
    Object.entries(storedCells).map(([viewingId, { value }]) => [value?.viewed_on, viewingId]),
  );
  return (viewingId, date) =>
    storedCells[viewingId] || date === null ? viewingId : (idsByDate.get(date) ?? viewingId);
}

/** Adds a long review and the private notes to the viewing that they are about. */
function listViewingsWithNotes(item: ImportItem): Viewing[] {
  const viewings = item.viewings.map((viewing) => ({ ...viewing }));
  const longReview =
    item.review && item.review.text.length > MAX_COMMENT_LENGTH ? item.review : null;
  const date = longReview?.viewed_on ?? getLatestViewingDate(item);
  let viewing = viewings.find(({ viewed_on }) => viewed_on === date);
  for (const text of compact([longReview?.text, item.private_notes])) {
    if (viewing) viewing.note = appendNote(viewing.note, text);
    if (!viewing?.note?.includes(text)) {
      viewing = { viewed_on: null, rating: null, note: text };
      viewings.push(viewing);
    }
  }
  return viewings;
}

/**
 * The item's viewings by id. Ids follow from the date or the note, so that a second run finds a
 * viewing that the member has moved, edited or deleted since.
 */
export function createItemViewings(
  item: ImportItem,
  target: ImportTarget,
): Record<string, Viewing> {
  const { title, record } = target;
  const [blankViewings, viewings] = partition(
    // The diary of a series consists of its marks.
    listViewingsWithNotes(item).filter(({ note }) => title.type !== 'series' || note !== null),
    ({ viewed_on, note }) => viewed_on === null && note === null,
  );
  const viewingsById: Record<string, Viewing> = {};
  const resolveViewingId = createViewingIdResolver(record.viewings);
  for (const viewing of viewings) {
    const viewingId = resolveViewingId(
      viewing.viewed_on ?? hashText(viewing.note ?? ''),
      viewing.viewed_on,
    );
    viewingsById[viewingId] = combineViewings(viewingsById[viewingId] ?? viewing, viewing);
  }

  // Blank viewings only make up a count, and a count of one says no more than the status Done.
  const totalCount = Object.keys(viewingsById).length + blankViewings.length;
  if (totalCount === 1 && item.status === 'done') return viewingsById;
  const storedViewings = omitBy(record.viewings ?? {}, isNoteMarker);
  const usedIds = new Set(Object.keys({ ...storedViewings, ...viewingsById }));
  blankViewings.forEach((viewing, index) => {
    if (usedIds.size >= totalCount) return;
    const viewingId = `0-${index}`;
    usedIds.add(viewingId);
    viewingsById[viewingId] = viewing;
  });
  return viewingsById;
}

import { sumBy } from 'es-toolkit';
import { localDateSchema, type LocalDate } from '../common/index.ts';
import { MAX_VIEWING_NOTE_LENGTH, type CellMap, type Viewing } from '../library/index.ts';
import { MAX_NOTE_LENGTH_PER_RECORD, MAX_VIEWINGS_PER_RECORD } from '../sync/index.ts';

export const MIN_VIEWING_DATE = '1900-01-01';

export interface LoggedViewing extends Viewing {
  id: string;
}

/** The message for a date that a member entered, or undefined when the date is valid. */
export function getViewingDateError(date: string | null, today: LocalDate): string | undefined {
  if (date === null) return undefined;
  if (!localDateSchema.safeParse(date).success) return 'Enter a complete date';
  if (date < MIN_VIEWING_DATE) return 'Enter a date in 1900 or later';
  return date > today ? 'The date cannot be in the future' : undefined;
}

function compareViewings(left: LoggedViewing, right: LoggedViewing): number {
  const [leftDate, rightDate] = [left.viewed_on ?? '', right.viewed_on ?? ''];
  if (leftDate !== rightDate) return leftDate < rightDate ? 1 : -1;
  return left.id < right.id ? 1 : -1;
}

/** Newest first, and undated viewings last. */
export function listViewings(cells: CellMap<Viewing> = {}): LoggedViewing[] {
  return Object.entries(cells)
    .flatMap(([id, { value }]) => (value ? { ...value, id } : []))
    .sort(compareViewings);
}

export function canAddViewing(cells: CellMap<Viewing> = {}): boolean {
  return Object.keys(cells).length < MAX_VIEWINGS_PER_RECORD;
}

/** The longest note for `viewingId` that the server accepts beside the title's other notes. */
export function getMaxNoteLength(cells: CellMap<Viewing> | undefined, viewingId: string): number {
  const otherViewings = listViewings(cells).filter(({ id }) => id !== viewingId);
  const usedLength = sumBy(otherViewings, ({ note }) => note?.length ?? 0);
  return Math.min(MAX_VIEWING_NOTE_LENGTH, MAX_NOTE_LENGTH_PER_RECORD - usedLength);
}

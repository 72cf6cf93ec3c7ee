import type { LocalDate } from '../common/index.ts';
import {
  getScheduleEpisodeKey,
  SPECIALS_SEASON,
  UNKNOWN_DATE,
  type LibraryEntry,
} from '../library/index.ts';

/** Follows the schedule, since specials and episodes that left the catalogue never count. */
function listMarkDates({ title, record: { marks } }: LibraryEntry): (LocalDate | null)[] {
  const dates: (LocalDate | null)[] = [];
  if (!marks) return dates;
  for (const { season, episodes } of title.schedule) {
    if (season === SPECIALS_SEASON) continue;
    for (const [episode] of episodes) {
      const mark = marks[getScheduleEpisodeKey(season, episode)]?.value;
      if (mark) dates.push(mark === UNKNOWN_DATE ? null : mark);
    }
  }
  return dates;
}

/** A done title without a viewing was still finished once, on an unknown date. */
function listViewingDates({ record: { viewings }, status }: LibraryEntry): (LocalDate | null)[] {
  const dates: (LocalDate | null)[] = [];
  for (const viewingId in viewings) {
    const viewing = viewings[viewingId]?.value;
    if (viewing) dates.push(viewing.viewed_on);
  }
  return dates.length === 0 && status === 'done' ? [null] : dates;
}

/** One date for each viewing or watched episode that counts. An unknown date is null. */
export function listHistoryDates(entry: LibraryEntry): (LocalDate | null)[] {
  return entry.title.type === 'series' ? listMarkDates(entry) : listViewingDates(entry);
}

import { z } from 'zod';
import {
  getTitleType,
  trackedTitleSchema,
  type Schedule,
  type TrackedTitle,
} from '../catalogue/index.ts';
import { packDates, packedDateSchema, unpackDates } from './packed-dates.ts';

/** Each season is [number, episode numbers, air dates]. */
const packedScheduleSchema = z.array(
  z.tuple([z.int(), z.array(z.int()), z.array(packedDateSchema)]),
);
type PackedSchedule = z.infer<typeof packedScheduleSchema>;

const { shape } = trackedTitleSchema;

/** Titles as one array per field, which compresses much better than one object per title. */
export const titleColumnsSchema = z.object({
  id: z.array(shape.id),
  title: z.array(shape.title),
  year: z.array(shape.year),
  poster_url: z.array(shape.poster_url),
  genres: z.array(shape.genres),
  authors: z.array(shape.authors),
  runtime_min: z.array(shape.runtime_min),
  page_count: z.array(shape.page_count),
  release_date: z.array(shape.release_date),
  schedule: z.array(packedScheduleSchema),
});
export type PackedTitleColumns = z.infer<typeof titleColumnsSchema>;
export type TitleColumns = { [Field in keyof PackedTitleColumns]: TrackedTitle[Field][] };

export const TITLE_FIELDS = titleColumnsSchema.keyof().options;

function packSchedule(schedule: Schedule): PackedSchedule {
  return schedule.map(({ season, episodes }) => [
    season,
    episodes.map(([episode]) => episode),
    packDates(episodes.map(([, airDate]) => airDate)),
  ]);
}

function unpackSchedule(packedSchedule: PackedSchedule): Schedule {
  return packedSchedule.map(([season, episodes, packedDates]) => {
    const airDates = unpackDates(packedDates);
    return {
      season,
      episodes: episodes.map((episode, index) => [episode, airDates[index] ?? null]),
    };
  });
}

export function packTitleColumns(columns: TitleColumns): PackedTitleColumns {
  return { ...columns, schedule: columns.schedule.map(packSchedule) };
}

export function unpackTitleColumns(columns: PackedTitleColumns): TrackedTitle[] {
  return columns.id.map((id, index) => ({
    id,
    type: getTitleType(id),
    title: columns.title[index] ?? '',
    year: columns.year[index] ?? null,
    poster_url: columns.poster_url[index] ?? null,
    genres: columns.genres[index] ?? [],
    authors: columns.authors[index] ?? [],
    runtime_min: columns.runtime_min[index] ?? null,
    page_count: columns.page_count[index] ?? null,
    release_date: columns.release_date[index] ?? null,
    schedule: unpackSchedule(columns.schedule[index] ?? []),
  }));
}

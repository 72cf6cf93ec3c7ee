import type { TitleKey, TitleSummary } from '@tracker/core/catalogue';
import { createUnknownTitle } from '@tracker/core/sync';
import { range } from 'es-toolkit';

export const TODAY = '2024-06-01';

/** Released, with no genres, unless `fields` says otherwise. */
export function createTitle(id: TitleKey, fields: Partial<TitleSummary> = {}): TitleSummary {
  return { ...createUnknownTitle(id), release_date: '2000-01-01', ...fields };
}

export function createFilmKeys(firstId: number, count: number) {
  return range(firstId, firstId + count).map((id) => `film:${id}`);
}

export function listKeys(items: readonly { title: { id: TitleKey } }[]) {
  return items.map(({ title }) => title.id);
}

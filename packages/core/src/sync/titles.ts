import { getTitleType, type TitleKey, type TrackedTitle } from '../catalogue/index.ts';
import { isInLibrary, type TitleRecord } from '../library/index.ts';

/** Whether a device needs the record's title: it is in the library or on a list. */
export function isTitleTracked(record: TitleRecord | undefined): boolean {
  return (
    isInLibrary(record) ||
    Object.values(record?.list_positions ?? {}).some(({ value }) => value !== null)
  );
}

/** Displayed for a record until the server has cached its title. */
export function createUnknownTitle(titleKey: TitleKey): TrackedTitle {
  const type = getTitleType(titleKey);
  return {
    id: titleKey,
    type,
    title: `Unknown ${type}`,
    year: null,
    poster_url: null,
    genres: [],
    authors: [],
    runtime_min: null,
    page_count: null,
    release_date: null,
    schedule: [],
  };
}

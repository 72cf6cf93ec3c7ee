import type { Schedule, TrackedTitle } from '@tracker/core/catalogue';
import { getLocalDate } from '@tracker/core/common';
import {
  createLibraryEntry,
  createUndoPatch,
  getTopTen,
  isInLibrary,
  mergeMemberRecords,
  mergeTitleRecords,
  type MemberRecord,
  type TitleActionContext,
  type TitleRecord,
} from '@tracker/core/library';
import { createUnknownTitle, type Patch } from '@tracker/core/sync';

export const NOW = Date.parse('2026-03-10T10:30:00Z');
export const YESTERDAY = '2026-03-09';
export const TODAY = '2026-03-10';
export const TOMORROW = '2026-03-11';
export const AIRED = '2020-01-01';

export function createTitle(id: string, overrides: Partial<TrackedTitle> = {}): TrackedTitle {
  return { ...createUnknownTitle(id), title: id, ...overrides };
}

/** Episodes are numbered from 1 within each season. */
export function createSeries(airDatesBySeason: Record<number, (string | null)[]>, id = 'series:1') {
  const schedule: Schedule = Object.entries(airDatesBySeason).map(([season, airDates]) => ({
    season: Number(season),
    episodes: airDates.map((airDate, index) => [index + 1, airDate]),
  }));
  return createTitle(id, { schedule });
}

/** One member's records in memory, edited through core's actions and merge. */
export function createTestLibrary(timeZone = 'UTC') {
  const records = new Map<string, TitleRecord>();
  let memberRecord: MemberRecord = {};
  let now = NOW;
  let stamp = NOW;

  const getRecord = ({ id }: { id: string }) => records.get(id) ?? { title_key: id };
  const listTopTen = () =>
    getTopTen(memberRecord, (titleKey) => isInLibrary(records.get(titleKey)));

  function applyPatch(patch: Patch) {
    if (patch.title) {
      const id = patch.title.title_key;
      records.set(id, mergeTitleRecords(getRecord({ id }), patch.title));
    }
    if (patch.member) memberRecord = mergeMemberRecords(memberRecord, patch.member);
  }

  return {
    getRecord,
    listTopTen,
    applyPatch,
    getEntry: (title: TrackedTitle) =>
      createLibraryEntry(getRecord(title), title, getLocalDate(now, timeZone)),
    listMarkedKeys: (title: TrackedTitle) =>
      Object.entries(getRecord(title).marks ?? {})
        .filter(([, { value }]) => value !== null)
        .map(([episodeKey]) => episodeKey)
        .sort(),
    advanceTime(durationMs: number) {
      now += durationMs;
    },
    /** Returns a function that undoes the action. */
    runAction<Arguments extends unknown[]>(
      title: TrackedTitle,
      action: (context: TitleActionContext, ...actionArguments: Arguments) => Patch,
      ...actionArguments: Arguments
    ) {
      const context = {
        title,
        record: getRecord(title),
        memberRecord,
        topTen: listTopTen(),
        stamp: ++stamp,
        now,
        today: getLocalDate(now, timeZone),
      };
      const patch = action(context, ...actionArguments);
      applyPatch(patch);
      return () =>
        applyPatch(
          createUndoPatch(context, patch, {
            record: getRecord(title),
            memberRecord,
            stamp: ++stamp,
          }),
        );
    },
  };
}

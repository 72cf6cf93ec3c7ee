import { createHash } from 'node:crypto';
import type { TrackedTitle } from '@tracker/core/catalogue';
import { DAY_MS, getLocalDate } from '@tracker/core/common';
import {
  addToLibrary,
  listAiredEpisodes,
  markEpisode,
  mergeTitleRecords,
  setRating,
  type TitleAction,
  type TitleRecord,
} from '@tracker/core/library';
import { createUnknownTitle } from '@tracker/core/sync';
import { range } from 'es-toolkit';
import { createSeason } from '../../../../dev/sample-catalogue/index.ts';

function createTitle(index: number): TrackedTitle {
  const digest = createHash('sha256').update(String(index)).digest('base64url');
  const sourceId = 100_000 + index * 37;
  const titleKey = [`series:${sourceId}`, `book:OL${sourceId}W`][index % 5] ?? `film:${sourceId}`;
  const title = createUnknownTitle(titleKey);
  const seasons = range(1, 5).map((season) =>
    createSeason(season, `200${season}-01-${10 + (index % 19)}`, 10),
  );
  return {
    ...title,
    title: `The Story of ${digest.slice(30, 36)}`,
    year: 2001,
    poster_url: `https://image.tmdb.org/t/p/w342/${digest.slice(0, 27)}.jpg`,
    genres: ['Drama', 'Adventure'],
    authors: title.type === 'book' ? ['Firstname Lastname'] : [],
    runtime_min: 100,
    release_date: '2001-01-01',
    schedule: title.type === 'series' ? seasons : [],
  };
}

/** 5,000 titles, 60% of them rated, and 25,000 marks that were each made by a tap of their own. */
export function createHeavyLibrary() {
  const titles = range(5_000).map(createTitle);
  const records = titles.map((title, index) => {
    const actions: TitleAction[] = listAiredEpisodes(title.schedule, '2010-01-01')
      .slice(0, 25)
      .map((episode) => (context) => markEpisode(context, episode));
    actions.push(index < 3_000 ? (context) => setRating(context, 1 + (index % 10)) : addToLibrary);

    let record: TitleRecord = { title_key: title.id };
    for (const [actionIndex, action] of actions.entries()) {
      const now = Date.UTC(2012, 0) + index * 54_321_987 + actionIndex * (DAY_MS + 1_234_567);
      const today = getLocalDate(now, 'UTC');
      const context = { title, record, memberRecord: {}, topTen: [], stamp: now, now, today };
      record = mergeTitleRecords(record, action(context).title ?? record);
    }
    return record;
  });
  return { titles, records };
}

import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { getTitleType, type TitleType } from '@tracker/core/catalogue';
import { normalizeText } from '@tracker/core/common';
import { readImportFiles, type ImportItem } from '@tracker/core/transfer';
import { chunk, compact, groupBy, uniqBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { createOpenLibraryProvider } from '../../apps/server/src/features/catalogue/sources/open-library.ts';
import { createTmdbProvider } from '../../apps/server/src/features/catalogue/sources/tmdb.ts';
import { matchItem } from '../../apps/server/src/features/transfer/matching/match-item.ts';
import type { MatchCatalogue } from '../../apps/server/src/features/transfer/matching/match-result.ts';
import { UNLIMITED_RATE_BUDGET } from '../support/catalogue-adapters.ts';
import { startOutsideServices } from '../support/outside-services.ts';
import { loadReferenceCatalogue } from './data-set-catalogue.ts';
import { getReferencePath } from './reference-path.ts';

const TIMEOUT_MS = 300_000;
const MATCH_CONCURRENCY = 8;

const dataSet = loadReferenceCatalogue();
const outside = await startOutsideServices(dataSet);
afterAll(() => outside.stop());

/** The real adapters on the local servers, without the database cache and rate budget. */
function createAdapterCatalogue(): MatchCatalogue {
  const { TMDB_URL, TMDB_TOKEN, OPEN_LIBRARY_URL, MAIL_FROM } = outside.environment;
  const rateBudget = UNLIMITED_RATE_BUDGET;
  const tmdb = createTmdbProvider({ baseUrl: TMDB_URL, token: TMDB_TOKEN, rateBudget });
  const openLibrary = createOpenLibraryProvider({
    baseUrl: OPEN_LIBRARY_URL,
    contactEmail: MAIL_FROM,
    rateBudget,
  });
  const selectSource = (type: TitleType) => (type === 'book' ? openLibrary : tmdb);
  return {
    ...tmdb,
    searchTitles: (search, priority) => selectSource(search.type).searchTitles(search, priority),
    getTitleDetails: (key, priority) =>
      selectSource(getTitleType(key)).getTitleDetails(key, priority),
    findTitle: (id, priority) =>
      (id.source === 'isbn' ? openLibrary : tmdb).findTitle(id, priority),
  };
}

function listFiles(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((path) =>
    statSync(join(directory, path)).isFile(),
  );
}

async function readSampleItems() {
  const items: (ImportItem & { source: string })[] = [];
  const samples = listFiles(getReferencePath('exports'))
    .filter((path) => path.endsWith('expected.json'))
    .map(dirname);
  for (const sample of samples) {
    const directory = getReferencePath('exports', sample);
    const files = listFiles(directory).map((name) => ({
      name,
      bytes: readFileSync(join(directory, name)),
    }));
    const { source, items: sampleItems } = await readImportFiles(files, 'UTC');
    // The data sets have no episode ids, so the catalogue holds none of IMDb's episode rows.
    items.push(
      ...sampleItems.filter((item) => !item.is_episode).map((item) => ({ ...item, source })),
    );
  }
  return items;
}

const catalogue = createAdapterCatalogue();
const sampleItems = await readSampleItems();

/** Looser than the matcher: it ignores a leading article and, for books, any subtitle and first names. */
function createNameKeys({
  type,
  title,
  year,
  authors,
}: Pick<ImportItem, 'type' | 'title' | 'year' | 'authors'>) {
  const name = normalizeText(type === 'book' ? title.split(/[:(]/)[0] : title).replace(
    /^(the|an?) /,
    '',
  );
  if (type !== 'book') return [`${type}|${name}|${year}`];
  return authors.map((author) => `book|${name}|${normalizeText(author).split(' ').at(-1)}`);
}

function listIdKeys({ type, ids }: ImportItem) {
  return compact([
    ids.tmdb && `${type}:${ids.tmdb}`,
    ids.imdb,
    ids.tvdb && `tvdb:${ids.tvdb}`,
    ...(ids.isbns ?? []),
  ]);
}

/**
 * Decided without the matcher. The catalogue holds an item if it has one of its ids, or its name with
 * its author or with a year within one, or if another sample gives that name and year an id that it has.
 */
function listHeldItems() {
  const heldKeys = new Set(
    dataSet.titles.flatMap((title) => {
      const years = title.year === null ? [] : [title.year - 1, title.year, title.year + 1];
      const nameKeys = compact([title.title, title.original_title]).flatMap((name) =>
        [null, ...years].flatMap((year) => createNameKeys({ ...title, title: name, year })),
      );
      return [title.id, title.imdb_id, `tvdb:${title.tvdb_id}`, ...title.isbns, ...nameKeys];
    }),
  );
  const hasHeldId = (item: ImportItem) => listIdKeys(item).some((key) => heldKeys.has(key));
  for (const nameKey of sampleItems.filter(hasHeldId).flatMap(createNameKeys))
    heldKeys.add(nameKey);
  return sampleItems.filter(
    (item) =>
      hasHeldId(item) || (!item.ids.tmdb && createNameKeys(item).some((key) => heldKeys.has(key))),
  );
}

/** The matched key of each item, or null. */
async function matchItems(items: ImportItem[]) {
  const results = [];
  for (const batch of chunk(items, MATCH_CONCURRENCY))
    results.push(...(await Promise.all(batch.map((item) => matchItem(catalogue, item)))));
  return results.map((result) => (result.kind === 'matched' ? result.title.id : null));
}

function formatShare(count: number, totalCount: number) {
  return `${count} of ${totalCount} (${((100 * count) / totalCount).toFixed(2)}%)`;
}

test(
  'at least 98% of the sample titles that the catalogue holds match unaided',
  { timeout: TIMEOUT_MS },
  async () => {
    const heldItems = listHeldItems();
    const matchedKeys = await matchItems(heldItems);
    const matchedItems = heldItems.filter((_item, index) => matchedKeys[index]);

    for (const [source, items] of Object.entries(groupBy(heldItems, (item) => item.source))) {
      const matchedCount = matchedItems.filter((item) => item.source === source).length;
      console.info(`Matched unaided, ${source}: ${formatShare(matchedCount, items.length)}`);
    }
    console.info(`Matched unaided: ${formatShare(matchedItems.length, heldItems.length)}`);
    expect(matchedItems.length / heldItems.length).toBeGreaterThanOrEqual(0.98);
  },
);

test(
  "with Trakt's ids hidden, under 0.2% of the matches are wrong",
  { timeout: TIMEOUT_MS },
  async () => {
    const getExpectedKey = ({ type, ids }: ImportItem) => `${type}:${ids.tmdb}`;
    // Titles that the catalogue lacks are included, since any match for one of them is wrong.
    const items = uniqBy(
      sampleItems.filter(({ source, ids }) => source === 'trakt' && ids.tmdb),
      getExpectedKey,
    );
    const matchedKeys = await matchItems(items.map((item) => ({ ...item, ids: {} })));
    const matchCount = compact(matchedKeys).length;
    const wrongItems = items.filter(
      (item, index) => matchedKeys[index] && matchedKeys[index] !== getExpectedKey(item),
    );

    console.info(`Wrong matches: ${formatShare(wrongItems.length, matchCount)}`);
    expect(wrongItems.length / matchCount).toBeLessThan(0.002);
  },
);

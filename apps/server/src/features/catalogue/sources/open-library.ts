import { createTitleKey, getSourceId } from '@tracker/core/catalogue';
import { uniq } from 'es-toolkit';
import type { z } from 'zod';
import type { CatalogueProvider, ListedTitle, RequestPriority, TitleSearch } from '../provider.ts';
import { getGenreSubject, isAdultBook } from './open-library-genres.ts';
import {
  authorSchema,
  convertSearchRow,
  createRecordReplySchema,
  editionSchema,
  SEARCH_FIELDS,
  searchReplySchema,
  workSchema,
  type SearchRow,
  type Work,
} from './open-library-replies.ts';
import { createSourceClient, type Query, type SourceOptions } from './source-client.ts';

export interface OpenLibraryOptions extends Pick<SourceOptions, 'baseUrl' | 'rateBudget'> {
  /** Sent in the User-Agent header, which raises the limit from 1 request a second to 3. */
  contactEmail: string;
}

export type BookProvider = Pick<
  CatalogueProvider,
  'searchTitles' | 'getTitleDetails' | 'listSimilarTitles' | 'listPopularTitles' | 'findTitle'
>;

const PAGE_SIZE = 20;
const MAX_MERGE_HOPS = 5;
const MIN_GENERAL_QUERY_LENGTH = 3;
/** Sorts by the number of readers who have logged the book. */
const POPULARITY_SORT = 'readinglog';

function createSearchQuery({ query, author }: TitleSearch): Query {
  // Open Library rejects a short `q` and the bare word "the". `title` has no such check.
  const isRejected = [...query].length < MIN_GENERAL_QUERY_LENGTH || query.toLowerCase() === 'the';
  return author || isRejected ? { title: query, author } : { q: query };
}

function createUserAgent(contactEmail: string): string {
  // A header value cannot hold the non-ASCII letters of a sender's display name.
  return `MovieBookTracker/1.0 (${contactEmail.replace(/[^ -~]/g, '')})`;
}

/** Books from Open Library. A book is a work, not an edition. */
export function createOpenLibraryProvider({
  contactEmail,
  ...options
}: OpenLibraryOptions): BookProvider {
  const headers = { 'User-Agent': createUserAgent(contactEmail) };
  const client = createSourceClient({ name: 'Open Library', ...options, headers });

  function searchRows(query: Query, priority: RequestPriority): Promise<SearchRow[]> {
    return client.fetchList({
      path: '/search.json',
      query: { ...query, fields: SEARCH_FIELDS, limit: PAGE_SIZE },
      replySchema: searchReplySchema,
      priority,
    });
  }

  async function searchBooks(query: Query, priority: RequestPriority): Promise<ListedTitle[]> {
    const rows = await searchRows(query, priority);
    return rows.filter((row) => !isAdultBook(row.subject)).map(convertSearchRow);
  }

  async function findSearchRow(
    workId: string,
    priority: RequestPriority,
  ): Promise<SearchRow | undefined> {
    const rows = await searchRows({ q: `key:/works/${workId}` }, priority);
    return rows.find((row) => row.key === workId);
  }

  /** Follows merges. Null when the record is unknown, deleted or more than MAX_MERGE_HOPS away. */
  async function resolveRecord<Value>(
    collection: 'works' | 'authors',
    id: string,
    valueSchema: z.ZodType<Value>,
    priority: RequestPriority,
  ): Promise<Value | null> {
    const replySchema = createRecordReplySchema(valueSchema);
    let currentId = id;
    for (let hopCount = 0; hopCount <= MAX_MERGE_HOPS; hopCount++) {
      const path = `/${collection}/${currentId}.json`;
      const reply = await client.findRecord({ path, replySchema, priority });
      if (!reply || reply.state === 'deleted') return null;
      if (reply.state === 'present') return reply.value;
      currentId = reply.targetId;
    }
    return null;
  }

  /** For a work that the search index lacks. Costs one request per author. */
  async function summarizeWork(work: Work, priority: RequestPriority): Promise<ListedTitle> {
    const authors = await Promise.all(
      work.authorIds.map((authorId) => resolveRecord('authors', authorId, authorSchema, priority)),
    );
    return {
      id: createTitleKey('book', work.id),
      type: 'book',
      title: work.title,
      original_title: null,
      year: work.year,
      release_date: null,
      poster_url: work.coverUrl,
      genres: work.genres,
      authors: uniq(authors.flatMap((author) => author?.name ?? [])),
      runtime_min: null,
      page_count: null,
    };
  }

  /** A work has no author names or page count, and often no year: its search row has them. */
  async function fetchListedTitle(work: Work, priority: RequestPriority): Promise<ListedTitle> {
    const row = await findSearchRow(work.id, priority);
    return row ? convertSearchRow(row) : summarizeWork(work, priority);
  }

  return {
    searchTitles(search, priority) {
      return searchBooks(createSearchQuery(search), priority);
    },

    async getTitleDetails(titleKey, priority, listedTitle) {
      const work = await resolveRecord('works', getSourceId(titleKey), workSchema, priority);
      if (!work) return null;
      const summary = listedTitle ?? (await fetchListedTitle(work, priority));
      return {
        ...summary,
        // A merged work keeps the requested key, which members' entries refer to.
        id: titleKey,
        title: work.title,
        year: summary.year ?? work.year,
        poster_url: summary.poster_url ?? work.coverUrl,
        genres: work.genres.length > 0 ? work.genres : summary.genres,
        synopsis: work.synopsis,
        original_title: null,
        backdrop_url: null,
        imdb_id: null,
        tvdb_id: null,
        season_count: null,
        schedule: [],
      };
    },

    // Open Library has no recommendations, so the author's other books take their place.
    async listSimilarTitles(titleKey, priority) {
      const authorId = (await findSearchRow(getSourceId(titleKey), priority))?.author_key[0];
      if (!authorId) return [];
      const books = await searchBooks({ author_key: authorId, sort: POPULARITY_SORT }, priority);
      return books.filter((book) => book.id !== titleKey);
    },

    async listPopularTitles({ genre }, priority) {
      const subject = genre === null ? 'fiction' : getGenreSubject(genre);
      return subject ? searchBooks({ subject, sort: POPULARITY_SORT }, priority) : [];
    },

    async findTitle({ id: isbn }, priority) {
      const edition = await client.findRecord({
        path: `/isbn/${encodeURIComponent(isbn)}.json`,
        replySchema: editionSchema,
        priority,
        isRedirected: true,
      });
      const workId = edition?.works[0]?.key;
      if (!workId) return null;
      const row = await findSearchRow(workId, priority);
      if (row) return convertSearchRow(row);
      const work = await resolveRecord('works', workId, workSchema, priority);
      return work && summarizeWork(work, priority);
    },
  };
}

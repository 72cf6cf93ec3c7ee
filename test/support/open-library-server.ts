import { createHash } from 'node:crypto';
import { getSourceId, type Genre, type TitleKey } from '@tracker/core/catalogue';
import { normalizeText } from '@tracker/core/common';
import {
  createTitleIndex,
  loadSampleCatalogue,
  type CatalogueDataSet,
  type DataSetTitle,
} from '../../dev/sample-catalogue/index.ts';
import { startLocalServer, type LocalReply, type LocalRequest } from '../../dev/local-server.ts';
import { createTitleControls } from './title-controls.ts';

type Query = LocalRequest['query'];

const MIN_QUERY_LENGTH = 3;
const DEFAULT_LIMIT = 100;
const NOT_FOUND: LocalReply = { status: 404, body: '<html><h1>404 - Page Not Found</h1></html>' };
const INVALID_QUERY: LocalReply = {
  status: 422,
  body: { detail: [{ type: 'value_error', loc: ['query', 'q'], msg: 'Invalid query' }] },
};

/** Other genres are subjects under their own names. */
const SUBJECTS_BY_GENRE: Partial<Record<Genre, string>> = {
  Comedy: 'Humor',
  Family: 'Juvenile fiction',
  'Non-fiction': 'Nonfiction',
  SF: 'Science fiction',
};
const NON_GENRE_SUBJECTS = ['Large type books', 'nyt:paperback=2020-01-05'];

function listSubjects(book: DataSetTitle) {
  return [...book.genres.map((genre) => SUBJECTS_BY_GENRE[genre] ?? genre), ...NON_GENRE_SUBJECTS];
}

function getCoverId(book: DataSetTitle) {
  const match = /\/b\/id\/(\d+)-/.exec(book.poster_url ?? '');
  return match ? Number(match[1]) : undefined;
}

function getAuthorId(name: string) {
  return `OL0${createHash('sha256').update(name).digest().readUInt32BE()}A`;
}

function containsWords(texts: string[], query: string | undefined) {
  if (!query) return true;
  const queryWords = normalizeText(query).split(' ');
  return texts.some((text) => {
    const words = normalizeText(text).split(' ');
    return queryWords.every((word) => words.includes(word));
  });
}

/** Fields without a value are left out, and `subject` is sent only when `fields` names it. */
function formatSearchRow(book: DataSetTitle, fields: string | undefined) {
  const hasAuthors = book.authors.length > 0;
  const defaultRow = {
    key: `/works/${getSourceId(book.id)}`,
    title: book.title,
    author_name: hasAuthors ? book.authors : undefined,
    author_key: hasAuthors ? book.authors.map(getAuthorId) : undefined,
    first_publish_year: book.year ?? undefined,
    number_of_pages_median: book.page_count ?? undefined,
    cover_i: getCoverId(book),
  };
  if (!fields) return defaultRow;
  const isbn = book.isbns.length > 0 ? book.isbns : undefined;
  const entries = Object.entries({ ...defaultRow, subject: listSubjects(book), isbn });
  return Object.fromEntries(entries.filter(([name]) => fields.split(',').includes(name)));
}

/** Both forms occur on Open Library, so the parity of the text's length chooses one. */
function formatDescription(synopsis: string | null) {
  if (!synopsis) return undefined;
  return synopsis.length % 2 === 0 ? synopsis : { type: '/type/text', value: synopsis };
}

/** A work has neither author names nor a year. */
function formatWork(book: DataSetTitle) {
  return {
    key: `/works/${getSourceId(book.id)}`,
    type: { key: '/type/work' },
    title: book.title,
    description: formatDescription(book.synopsis),
    subjects: listSubjects(book),
    covers: [getCoverId(book) ?? -1],
    authors: book.authors.map((name) => ({
      type: { key: '/type/author_role' },
      author: { key: `/authors/${getAuthorId(name)}` },
    })),
  };
}

function formatEdition(book: DataSetTitle, key: string) {
  return {
    key,
    type: { key: '/type/edition' },
    title: book.title,
    works: [{ key: `/works/${getSourceId(book.id)}` }],
    authors: book.authors.map((name) => ({ key: `/authors/${getAuthorId(name)}` })),
    publish_date: book.year ? `October 1, ${book.year}` : undefined,
    number_of_pages: book.page_count ?? undefined,
    isbn_10: book.isbns.filter((isbn) => isbn.length === 10),
    isbn_13: book.isbns.filter((isbn) => isbn.length === 13),
  };
}

/** Answers like openlibrary.org, from the books of `dataSet`. */
export async function startOpenLibraryServer(dataSet: CatalogueDataSet = loadSampleCatalogue()) {
  const books = dataSet.titles.filter(({ type }) => type === 'book');
  const index = createTitleIndex(books);
  /** Authors, editions, redirects and deletions, by a key such as `/authors/OL1A`. */
  const recordsByKey = new Map<string, object>();
  const authorNamesById = new Map<string, string>();

  function addAuthors(book: DataSetTitle) {
    for (const name of book.authors) {
      const id = getAuthorId(name);
      const key = `/authors/${id}`;
      authorNamesById.set(id, name);
      recordsByKey.set(key, { key, type: { key: '/type/author' }, name });
    }
  }

  function listCandidates({ q, title, isbn }: Query) {
    const workId = q?.match(/^key:"?\/works\/(\w+)"?$/)?.[1];
    if (workId) return [index.getTitle(`book:${workId}`) ?? []].flat();
    const requestedIsbn = isbn ?? q?.match(/^(?:isbn:)?(\d{9}[\dX]|\d{13})$/)?.[1];
    if (requestedIsbn) return [index.findByExternalId('isbn', requestedIsbn) ?? []].flat();
    const text = q || title;
    return text ? index.searchTitles(text, ['book']) : index.listTitles('book');
  }

  function matchesFilters(book: DataSetTitle, query: Query) {
    return (
      containsWords([book.title], query.title) &&
      containsWords(book.authors, query.author) &&
      containsWords(listSubjects(book), query.subject) &&
      (!query.author_key || book.authors.includes(authorNamesById.get(query.author_key) ?? ''))
    );
  }

  function searchBooks(query: Query): LocalReply {
    const text = query.q?.trim().toLowerCase();
    if (text && (text.length < MIN_QUERY_LENGTH || text === 'the')) return INVALID_QUERY;
    const matches = listCandidates(query).filter((book) => matchesFilters(book, query));
    const limit = Number(query.limit ?? DEFAULT_LIMIT);
    const start = (Number(query.page ?? 1) - 1) * limit;
    const pageBooks = matches.slice(start, start + limit);
    const docs = pageBooks.map((book) => formatSearchRow(book, query.fields));
    return { body: { numFound: matches.length, start, numFoundExact: true, docs } };
  }

  function redirectToEdition(isbn: string): LocalReply {
    const book = index.findByExternalId('isbn', isbn);
    if (!book) return NOT_FOUND;
    const key = `/books/${getSourceId(book.id).replace(/W$/, 'M')}`;
    recordsByKey.set(key, formatEdition(book, key));
    return { status: 302, headers: { location: `${key}.json` } };
  }

  for (const book of books) addAuthors(book);

  const server = await startLocalServer(({ path, query }) => {
    if (path === '/search.json') return searchBooks(query);
    const [, collection, id = ''] = /^\/(\w+)\/(\w+)\.json$/.exec(path) ?? [];
    if (collection === 'isbn') return redirectToEdition(id);
    const book = collection === 'works' ? index.getTitle(`book:${id}`) : undefined;
    const body = book ? formatWork(book) : recordsByKey.get(`/${collection}/${id}`);
    return body ? { body } : NOT_FOUND;
  });

  function replaceWork(titleKey: TitleKey, fields: object) {
    const key = `/works/${getSourceId(titleKey)}`;
    index.removeTitle(titleKey);
    recordsByKey.set(key, { key, ...fields });
  }

  return {
    ...server,
    ...createTitleControls(index, addAuthors),
    /** The work then answers 200 with a redirect record, as a merged work does. */
    mergeWork(titleKey: TitleKey, targetKey: TitleKey) {
      const location = `/works/${getSourceId(targetKey)}`;
      replaceWork(titleKey, { type: { key: '/type/redirect' }, location });
    },
    /** The work then answers 200 with a deletion record. */
    deleteWork(titleKey: TitleKey) {
      replaceWork(titleKey, { type: { key: '/type/delete' } });
    },
  };
}

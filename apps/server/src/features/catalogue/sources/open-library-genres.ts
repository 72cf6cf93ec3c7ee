import { GENRES, type Genre } from '@tracker/core/catalogue';
import { normalizeText } from '@tracker/core/common';
import { orderBy } from 'es-toolkit';

const MAX_BOOK_GENRES = 3;

/** Normalised subject phrases. The first is the one used to list a genre's books. */
const PHRASES_BY_GENRE: Partial<Record<Genre, string[]>> = {
  Action: ['action and adventure', 'action'],
  Adventure: [
    'adventure',
    'action and adventure',
    'adventure and adventurers',
    'adventure fiction',
    'adventure stories',
  ],
  Biography: [
    'biography',
    'autobiography',
    'biographies',
    'biography and autobiography',
    'memoir',
    'memoirs',
  ],
  Comedy: [
    'humor',
    'comedy',
    'humorous',
    'humorous fiction',
    'humorous stories',
    'humour',
    'satire',
  ],
  Crime: ['crime', 'crime fiction', 'murder', 'police procedural', 'true crime'],
  Drama: [
    'drama',
    'domestic fiction',
    'literary',
    'literary fiction',
    'plays',
    'psychological fiction',
  ],
  Family: [
    'juvenile fiction',
    'childrens fiction',
    'childrens stories',
    'juvenile literature',
    'picture books',
  ],
  Fantasy: ['fantasy', 'epic fantasy', 'fantasy and magic', 'fantasy fiction', 'magic'],
  History: ['historical fiction', 'historical', 'history'],
  Horror: ['horror', 'ghost stories', 'horror fiction', 'horror stories', 'horror tales'],
  Music: ['music', 'musicians'],
  Mystery: [
    'mystery',
    'detective and mystery stories',
    'mystery and detective',
    'mystery and detective stories',
    'mystery fiction',
  ],
  'Non-fiction': [
    'nonfiction',
    'business and economics',
    'essays',
    'non fiction',
    'philosophy',
    'popular science',
    'science',
    'self help',
  ],
  Poetry: ['poetry', 'poems'],
  Politics: [
    'politics',
    'political',
    'political fiction',
    'political science',
    'politics and government',
  ],
  Romance: ['romance', 'love stories', 'romance fiction'],
  SF: ['science fiction', 'dystopian', 'dystopias', 'sci fi', 'space opera'],
  Thriller: ['thriller', 'espionage', 'suspense', 'suspense fiction', 'thrillers'],
  War: ['war stories', 'military history', 'war', 'war and military', 'war fiction', 'world war'],
  Western: ['western stories', 'westerns'],
};

const ADULT_PHRASES = ['erotica', 'erotic fiction', 'erotic romance', 'erotic stories'];
/** A classic has dozens of subjects, and a stray one must not hide it. */
const MIN_ADULT_SUBJECT_SHARE = 0.1;

function listPhrases(subject: string): string[] {
  return subject.split(/[,/]/).map(normalizeText);
}

/** Open Library has no adult flag, so this is an estimate. */
export function isAdultBook(subjects: string[]): boolean {
  const adultCount = subjects.filter((subject) =>
    listPhrases(subject).some((phrase) => ADULT_PHRASES.includes(phrase)),
  ).length;
  return adultCount > 0 && adultCount / subjects.length >= MIN_ADULT_SUBJECT_SHARE;
}

/** The genres that `subjects` name most often. Whole phrases match, so science fiction is not science. */
export function convertSubjects(subjects: string[]): Genre[] {
  const phrases = subjects.flatMap(listPhrases);
  const matches = GENRES.map((genre) => ({
    genre,
    matchCount: phrases.filter((phrase) => PHRASES_BY_GENRE[genre]?.includes(phrase)).length,
  })).filter(({ matchCount }) => matchCount > 0);
  return orderBy(matches, ['matchCount'], ['desc'])
    .slice(0, MAX_BOOK_GENRES)
    .map(({ genre }) => genre);
}

/** Undefined for a genre that books do not have, such as Reality. */
export function getGenreSubject(genre: Genre): string | undefined {
  return PHRASES_BY_GENRE[genre]?.[0];
}

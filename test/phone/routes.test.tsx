import { describe, expect, test } from '@jest/globals';
import { render, screen, waitFor } from '@testing-library/react-native';
import {
  addToLibrary,
  addToTopTen,
  markEpisode,
  setRating,
  setStatus,
} from '@tracker/core/library';
import { addToList, saveList } from '@tracker/core/lists';
import { noop } from 'es-toolkit';
import { readdirSync } from 'node:fs';
import { Pressable, View } from 'react-native';
import { APP_DIRECTORY, launchApp, saveSession } from './support/app.tsx';
import { startBackend } from './support/backend.ts';
import { setFontScale } from './support/device.ts';
import {
  BOOK,
  FILM,
  FRIEND,
  LIST_ID,
  PROFILE,
  SERIES,
  SERVER_LINK,
  WATCHLIST_FILM,
} from './support/fixtures.ts';
import { listViewProblems } from './support/view-problems.ts';

const SERVER_URL = `/settings/servers/${SERVER_LINK.id}`;

/** By route file: a URL that opens it, and a text that it shows once its data has loaded. */
const ROUTE_CASES: Record<string, [url: string, expectedText: string | RegExp]> = {
  '+not-found': ['/no/such/page', 'Not found'],
  welcome: ['/welcome', 'Sign in with e-mail'],
  setup: ['/setup', 'Set up your profile'],
  '(member)/(tabs)/index': ['/', 'Continue watching'],
  '(member)/(tabs)/search': ['/search', 'Jane Eyre'],
  '(member)/(tabs)/library': ['/library', '4 titles'],
  '(member)/(tabs)/friends': ['/friends', 'Test Friend'],
  '(member)/title/[type]/[id]/index': ['/title/film/438631', 'The synopsis of Dune.'],
  '(member)/title/[type]/[id]/episodes': ['/title/series/85720/episodes', 'Chapter 2'],
  '(member)/member/[handle]': [`/member/${FRIEND.handle}`, 'Worth a second viewing'],
  '(member)/notifications': ['/notifications', /See it on a big screen/],
  '(member)/roulette': ['/roulette', '5 titles in the draw'],
  '(member)/diary': ['/diary', 'Shadow and Bone'],
  '(member)/calendar': ['/calendar', 'Shadow and Bone'],
  '(member)/statistics': ['/statistics', 'By month'],
  '(member)/lists/index': ['/lists', 'Rainy days'],
  '(member)/lists/[id]': [`/lists/${LIST_ID}`, 'Dune'],
  '(member)/lists/shared/[friendId]/[id]': [`/lists/shared/${FRIEND.id}/${LIST_ID}`, 'Jane Eyre'],
  '(member)/profile/index': ['/profile', '#1'],
  '(member)/profile/edit': ['/profile/edit', 'Favourite genres'],
  '(member)/profile/ratings': ['/profile/ratings', 'Dune'],
  '(member)/profile/top-ten': ['/profile/top-ten', 'Dune'],
  '(member)/settings/index': ['/settings', 'United States'],
  '(member)/settings/blocked': ['/settings/blocked', '@test_stranger'],
  '(member)/settings/credits': ['/settings/credits', 'Open Library'],
  '(member)/settings/notifications': ['/settings/notifications', 'A friend sends you a title'],
  '(member)/settings/services': ['/settings/services', 'Lanterna'],
  '(member)/settings/import/index': ['/settings/import', /3 titles imported/],
  '(member)/settings/import/[id]/index': ['/settings/import/1', '3 titles imported'],
  '(member)/settings/import/[id]/review': ['/settings/import/1/review', 'Dune Part One'],
  '(member)/settings/servers/index': ['/settings/servers', 'Living room'],
  '(member)/settings/servers/new': ['/settings/servers/new', 'Use a token'],
  '(member)/settings/servers/[id]/edit': [`${SERVER_URL}/edit`, 'Use a token'],
  '(member)/settings/servers/[id]/sign-in': [`${SERVER_URL}/sign-in`, /for Living room/],
};

function listRouteNames() {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replaceAll('\\', '/').replace(/\.tsx$/, ''));
}

function prepareAccount(routeName: string) {
  const profile = routeName === 'setup' ? null : PROFILE;
  if (routeName !== 'welcome') saveSession(profile);
  const backend = startBackend(profile);
  backend.editTitle(FILM, (context) => setRating(context, 8), addToTopTen);
  backend.editTitle(
    FILM,
    (context) => saveList(context, LIST_ID, { name: 'Rainy days', is_shared: false }),
    (context) => addToList(context, LIST_ID, []),
  );
  backend.editTitle(WATCHLIST_FILM, addToLibrary);
  backend.editTitle(SERIES, (context) => markEpisode(context, { season: 1, episode: 1 }));
  backend.editTitle(BOOK, (context) => setStatus(context, 'in_progress'));
}

async function loadRoute(routeName: string) {
  const [url, expectedText] = ROUTE_CASES[routeName];
  prepareAccount(routeName);
  const app = launchApp(url);
  await screen.findAllByText(expectedText);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  return app;
}

test('every file in the app directory has a case', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(listRouteNames().sort());
});

test.each(Object.keys(ROUTE_CASES))('%s renders', async (routeName) => {
  const app = await loadRoute(routeName);

  expect(app.getSegments().join('/')).toBe(routeName.replace(/\/index$/, ''));
  expect(screen.queryAllByText(/^(Retry|Try again)$/).length).toBe(0);
  expect(listViewProblems()).toEqual([]);
});

test('a title renders with large text', async () => {
  setFontScale(2);

  await loadRoute('(member)/title/[type]/[id]/index');

  expect(screen.getByRole('radio', { name: 'Watchlist' })).toHaveStyle({ width: '100%' });
  expect(listViewProblems()).toEqual([]);
});

describe('listViewProblems', () => {
  test.each([
    ['outside a Text', <View>0</View>],
    ['only in a browser', <View style={{ height: '100vh' as '100%' }} />],
    ['no accessible name', <Pressable onPress={noop} />],
    [
      'inside another accessible view',
      <Pressable aria-label="Row" onPress={noop}>
        <Pressable aria-label="Remove" onPress={noop} />
      </Pressable>,
    ],
  ])('reports "%s"', (expectedProblem, element) => {
    render(element);

    expect(listViewProblems()).toEqual([expect.stringContaining(expectedProblem)]);
  });
});

import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import type { Page } from '@playwright/test';
import { SHARED_LIST_ID } from '../demo/lists-seed.ts';
import { SAMPLE_REQUESTER } from '../demo/sample-members.ts';
import { SAMPLE_KEYS } from '../sample-catalogue/index.ts';
import type { DemoApp } from './demo-app.ts';

const APP_DIRECTORY = new URL('../../apps/mobile/src/app', import.meta.url);

export interface Screen {
  name: string;
  path: string;
  /** Takes the loaded screen to the state of interest. */
  prepare?: (page: Page) => Promise<void>;
  /** The label of the button that opens each sheet, by the sheet's name. */
  sheets?: Record<string, string>;
}

/** Every route of the app, as a pattern such as `/lists/[id]`. */
function listRoutes(): string[] {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => filePath.replace(/\.tsx$/, '').split(sep))
    .map((segments) => segments.filter((name) => name !== 'index' && !name.startsWith('(')))
    .map((segments) => `/${segments.join('/')}`)
    .sort();
}

function getTitlePath(titleKey: string): string {
  return `/title/${titleKey.replace(':', '/')}`;
}

function selectSegment(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

async function searchFor(page: Page, segment: string, query: string): Promise<void> {
  await selectSegment(page, segment);
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('link', { name: query }).nth(2).waitFor();
}

async function spinRoulette(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Spin', exact: true }).click();
  await page.getByRole('button', { name: 'Spin again' }).waitFor();
}

/** A route that is not listed here is one screen, named after its path. */
function getVariantsByRoute(app: DemoApp): Record<string, Partial<Screen>[]> {
  const seriesPath = getTitlePath(SAMPLE_KEYS.airingSeries);
  const importPath = `/settings/import/${app.importId}`;
  const serverPath = `/settings/servers/${app.serverLinkId}`;
  return {
    '/': [{ name: 'home' }],
    '/+not-found': [{ name: 'not-found', path: '/unknown' }],
    '/calendar': [{ sheets: { subscribe: 'Subscribe' } }],
    '/friends': [
      {},
      { name: 'friends-inbox', prepare: (page) => selectSegment(page, 'Inbox') },
      { name: 'friends-sent', prepare: (page) => selectSegment(page, 'Sent') },
    ],
    '/library': [{ sheets: { sort: 'Sort by' } }],
    '/lists': [{ sheets: { create: 'New list' } }],
    '/lists/[id]': [{ path: `/lists/${SHARED_LIST_ID}` }],
    '/lists/shared/[friendId]/[id]': [
      { name: 'lists-shared', path: `/lists/shared/${app.friendId}/${SHARED_LIST_ID}` },
    ],
    '/member/[handle]': [
      { name: 'member-friend', path: `/member/${app.friendId}` },
      { name: 'member-stranger', path: `/member/${SAMPLE_REQUESTER.handle}` },
    ],
    '/roulette': [{}, { name: 'roulette-pick', prepare: spinRoulette }],
    '/search': [
      {},
      { name: 'search-titles', prepare: (page) => searchFor(page, 'All', 'Dune') },
      { name: 'search-people', prepare: (page) => searchFor(page, 'People', 'sample') },
    ],
    '/settings': [{ sheets: { region: 'Streaming region', deletion: 'Delete account' } }],
    '/settings/import/[id]': [{ path: importPath }],
    '/settings/import/[id]/review': [{ path: `${importPath}/review` }],
    '/settings/servers/[id]/edit': [{ path: `${serverPath}/edit` }],
    '/settings/servers/[id]/sign-in': [{ path: `${serverPath}/sign-in` }],
    '/title/[type]/[id]': [
      {
        name: 'title-film',
        path: getTitlePath(SAMPLE_KEYS.duneFilm),
        sheets: {
          menu: 'More options',
          'top-ten': 'Add to Top 10',
          lists: 'Add to list',
          recommend: 'Recommend to friend',
          viewing: 'Log a rewatch',
        },
      },
      { name: 'title-series', path: seriesPath },
      { name: 'title-book', path: getTitlePath(SAMPLE_KEYS.duneBook) },
      { name: 'title-long', path: getTitlePath(SAMPLE_KEYS.longTitleFilm) },
    ],
    '/title/[type]/[id]/episodes': [{ name: 'episodes', path: `${seriesPath}/episodes` }],
    '/welcome': [{ sheets: { 'sign-in': 'Sign in with e-mail' } }],
  };
}

/** At least one screen for each route file. Throws if a route's parameters have no values. */
export function listScreens(app: DemoApp): Screen[] {
  const variantsByRoute = getVariantsByRoute(app);
  return listRoutes().flatMap((route) =>
    (variantsByRoute[route] ?? [{}]).map((variant) => {
      const name = route.slice(1).replace(/[[\]]/g, '').replaceAll('/', '-');
      const screen = { name, path: route, ...variant };
      if (screen.path.includes('[')) {
        throw new Error(`The route ${route} has parameters: give it a path in getVariantsByRoute`);
      }
      return screen;
    }),
  );
}

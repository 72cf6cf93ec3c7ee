import { DAY_MS } from '@tracker/core/common';
import { addToLibrary } from '@tracker/core/library';
import { SERVER_KINDS } from '@tracker/core/media-servers';
import {
  JELLYFIN_CREDENTIALS,
  PLEX_CREDENTIALS,
  XTREAM_CREDENTIALS,
} from '../../dev/media-servers/index.ts';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { cacheTitles } from '../support/friends.ts';
import { editTitle } from '../support/library.ts';
import { listLinks } from '../support/media-servers.ts';
import { pressButton } from './support/controls.ts';
import { expect } from './support/fixtures.ts';
import { fillFields, linkServer, openServerForm, test } from './support/media-servers.ts';
import { openAppAs } from './support/sign-in.ts';

// The production build signs in at the real plex.tv, so only the Node tests cover that sign-in.

test('check 10: a wrong credential fails Test and saves nothing, for each kind', async ({
  page,
  member,
  servers,
}) => {
  await openAppAs(page, member, '/settings');
  await page.getByRole('button', { name: 'My Servers' }).click();

  for (const kind of SERVER_KINDS) {
    await test.step(kind, async () => {
      await openServerForm(page, kind);
      await fillFields(page, { Address: servers[kind].url });
      await fillFields(
        page,
        kind === 'xtream' ? { Username: 'a', Password: 'wrong' } : { Token: 'wrong' },
      );
      await pressButton(page, 'Test');
      await expect(page.getByText('Check address or credentials', { exact: true })).toBeVisible();
      await expect(page.getByText('These credentials were refused.')).toBeVisible();

      servers[kind].reset();
      await pressButton(page, 'Save');
      await expect.poll(() => servers[kind].requests).not.toEqual([]);
      await expect(page.getByText('Check address or credentials', { exact: true })).toBeVisible();
      await pressButton(page, 'Back');
      await pressButton(page, 'Discard');
    });
  }

  await expect(page.getByText('No servers yet')).toBeVisible();
  expect(await listLinks(member)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain('wrong');
});

test('an unusable address is refused with its reason', async ({ page, member, servers }) => {
  await openAppAs(page, member, '/settings/servers/new');
  // The token stays empty, so no request can start.
  await fillFields(page, { Address: `${servers.plex.url}:port` });
  await pressButton(page, 'Test');
  await expect(page.getByText('Check address or credentials', { exact: true })).toBeVisible();
  await fillFields(page, { Address: 'http://media.example' });
  await expect(page.getByText('Plain http works only on your local network')).toBeVisible();
});

test('a synced server of each kind shows on Title Detail', async ({ page, member, servers }) => {
  await openAppAs(page, member, '/title/film/438631');
  await pressButton(page, 'Link a server');
  for (const kind of SERVER_KINDS) await linkServer(page, servers, kind);
  await expect(page.getByText('1 film · 1 series')).toHaveCount(3);
  await pressButton(page, 'Back');

  const section = page.getByRole('region', { name: 'On my servers' });
  await expect(section.getByText(/^(Plex|Jellyfin|Xtream)$/)).toHaveText([
    'Plex',
    'Jellyfin',
    'Xtream',
  ]);
  const openedPage = page.context().waitForEvent('page');
  await section.getByRole('button', { name: 'Open in Plex' }).click();
  await expect(await openedPage).toHaveURL(
    `${servers.plex.url}/web/index.html#!/server/${servers.plex.state.serverId}/details?key=%2Flibrary%2Fmetadata%2F1`,
  );

  await page.goto('/title/film/841');
  await expect(section.getByText('Not on your servers')).toBeVisible();
});

test('Library badges and filters held titles, also when the backend is down', async ({
  page,
  member,
  openWithLinkedServers,
}) => {
  const titleKeys = [SAMPLE_KEYS.duneFilm, SAMPLE_KEYS.duneFilm1984];
  await cacheTitles(member, titleKeys);
  for (const titleKey of titleKeys) await editTitle(member, titleKey, addToLibrary);
  await openWithLinkedServers('xtream');
  await page.goto('/library');
  const heldRow = page.getByRole('link', { name: 'Dune, Film, 2021, Watchlist, on my servers' });
  await expect(heldRow).toBeVisible();

  await page.context().route('**/me/server*', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('link', { name: 'Dune' })).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'On my servers' }).click();
  await expect(page.getByRole('link', { name: 'Dune' })).toHaveCount(1);
  await expect(heldRow).toBeVisible();
});

test('no credential reaches the backend, a log or plain storage', async ({
  page,
  backend,
  servers,
  openWithLinkedServers,
}) => {
  const captures: unknown[] = [];
  page.on('console', (message) => captures.push(message.text()));
  page.on('pageerror', (error) => captures.push(error.stack));
  page.context().on('request', (request) => {
    if (request.url().startsWith(`${backend.url}/`))
      captures.push(request.url(), request.headers(), request.postData());
  });
  await openWithLinkedServers(...SERVER_KINDS);
  await page.context().route(`${servers.xtream.url}/**`, (route) => route.abort());
  await pressButton(page, 'Sync Xtream');
  await expect(page.getByText('Sync failed. Server out of reach')).toBeVisible();

  captures.push(
    backend.logLines,
    await backend.db.selectFrom('server_links').selectAll().execute(),
    await page.context().storageState({ indexedDB: true }),
    await page.content(),
  );
  const capturedText = JSON.stringify(captures);
  expect(capturedText).toContain('breaking bad');
  const secrets = [
    PLEX_CREDENTIALS.token,
    JELLYFIN_CREDENTIALS.password,
    ...servers.jellyfin.state.sessionTokensByDeviceId.values(),
    XTREAM_CREDENTIALS.username,
    XTREAM_CREDENTIALS.password,
    encodeURIComponent(XTREAM_CREDENTIALS.password),
  ];
  expect(secrets.filter((secret) => capturedText.includes(secret))).toEqual([]);
});

test('a second device shows the contents, and asks for the credential only to sync', async ({
  member,
  servers,
  openWithLinkedServers,
  openDevice,
}) => {
  await openWithLinkedServers('plex');

  const tablet = await openDevice();
  await openAppAs(tablet, member, '/title/series/1396');
  await expect(tablet.getByRole('button', { name: 'Open in Plex' })).toBeVisible();

  servers.plex.state.items = servers.plex.state.items.slice(1);
  await tablet.goto('/settings/servers');
  await pressButton(tablet, 'Sync Plex');
  await fillFields(tablet, { Token: PLEX_CREDENTIALS.token });
  await pressButton(tablet, 'Sync');
  await expect(tablet.getByText('0 films · 1 series')).toBeVisible();
});

test('a day-old link syncs on opening, with progress, and Cancel keeps its titles', async ({
  page,
  backend,
  member,
  servers,
  openWithLinkedServers,
}) => {
  await openWithLinkedServers('jellyfin');
  await backend.db
    .updateTable('server_links')
    .set({ last_sync: new Date(Date.now() - 2 * DAY_MS) })
    .where('user_id', '=', member.id)
    .execute();
  servers.jellyfin.state.maxPageSize = 1;
  servers.jellyfin.holdRequests({ match: ({ query }) => query.startIndex === '1' });

  await page.reload();
  await expect(page.getByText('Syncing: 1 of 2')).toBeVisible();
  await pressButton(page, 'Cancel sync of Jellyfin');
  await expect(page.getByText('Showing the titles synced 2 days ago.')).toBeVisible();
  expect(await listLinks(member)).toMatchObject([
    { status: 'failed', film_count: 1, series_count: 1 },
  ]);
});

test('a link moves to a new address with its saved credential, and is then removed', async ({
  page,
  servers,
  openWithLinkedServers,
}) => {
  await openWithLinkedServers('jellyfin');

  servers.jellyfin.state.subPath = '/media';
  servers.jellyfin.state.items = [];
  await pressButton(page, 'Edit Jellyfin');
  await fillFields(page, { 'Name (optional)': 'Attic', Address: `${servers.jellyfin.url}/media/` });
  await pressButton(page, 'Save');
  await expect(page.getByText('0 films · 0 series')).toBeVisible();

  await pressButton(page, 'Remove Attic');
  await pressButton(page, 'Remove');
  await expect(page.getByText('No servers yet')).toBeVisible();
});

test('deleting the account deletes its server credentials', async ({ page, member, servers }) => {
  const readKeychain = () => page.evaluate(() => JSON.stringify(sessionStorage));
  await openAppAs(page, member, '/settings');
  await page.getByRole('button', { name: 'My Servers' }).click();
  await linkServer(page, servers, 'plex');
  expect(await readKeychain()).toContain(PLEX_CREDENTIALS.token);

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect.poll(readKeychain).not.toContain(PLEX_CREDENTIALS.token);
});

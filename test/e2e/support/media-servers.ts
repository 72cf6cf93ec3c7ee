import type { Page } from '@playwright/test';
import { SERVER_KIND_LABELS, type ServerKind } from '@tracker/core/media-servers';
import {
  JELLYFIN_CREDENTIALS,
  PLEX_CREDENTIALS,
  XTREAM_CREDENTIALS,
} from '../../../dev/media-servers/index.ts';
import { startMediaServers, type MediaServers } from '../../support/media-servers.ts';
import type { TestMember } from '../../support/members.ts';
import { pressButton } from './controls.ts';
import { expect, test as appTest } from './fixtures.ts';
import { openAppAs } from './sign-in.ts';

interface MediaServerFixtures {
  /** Each holds Dune (2021) and Breaking Bad, described as is usual for its kind. */
  servers: MediaServers;
  member: TestMember;
  /** Opens My Servers as `member`, and links a server of each of `kinds`. */
  openWithLinkedServers: (...kinds: ServerKind[]) => Promise<void>;
}

export const test = appTest.extend<MediaServerFixtures>({
  async servers({}, provide) {
    const servers = await startMediaServers();
    servers.plex.state.items = [
      { type: 'film', name: 'Dune', year: 2021, imdbId: 'tt1160419' },
      { type: 'series', name: 'Breaking Bad', year: 2008 },
    ];
    servers.jellyfin.state.items = [
      { type: 'film', name: 'Dune', year: 2021, tmdbId: 438631 },
      { type: 'series', name: 'Breaking Bad', year: 2008, tmdbId: 1396 },
    ];
    servers.xtream.state.items = [
      { type: 'film', name: 'EN - Dune (2021) HEVC' },
      { type: 'series', name: '|EN| Breaking Bad' },
    ];
    await provide(servers);
    await servers.stop();
  },
  member: async ({ backend }, provide) => provide(await backend.createMember()),
  openWithLinkedServers: ({ page, member, servers }, provide) =>
    provide(async (...kinds) => {
      await openAppAs(page, member, '/settings/servers');
      for (const kind of kinds) await linkServer(page, servers, kind);
    }),
});

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

/** From My Servers. */
export async function openServerForm(page: Page, kind: ServerKind) {
  await pressButton(page, 'Add server');
  await page.getByRole('radio', { name: SERVER_KIND_LABELS[kind] }).click();
}

/** From My Servers: Plex by token, Jellyfin by password, and Xtream by a pasted playlist link. */
export async function linkServer(page: Page, servers: MediaServers, kind: ServerKind) {
  const { url } = servers[kind];
  await openServerForm(page, kind);
  if (kind === 'plex') await fillFields(page, { Address: url, Token: PLEX_CREDENTIALS.token });
  if (kind === 'jellyfin') {
    const { username, password } = JELLYFIN_CREDENTIALS;
    await page.getByRole('radio', { name: 'Sign in' }).click();
    await fillFields(page, { Address: url, Username: username, Password: password });
  }
  if (kind === 'xtream') {
    await fillFields(page, {
      Address: `${url}/get.php?${new URLSearchParams(XTREAM_CREDENTIALS)}`,
    });
  }
  await pressButton(page, 'Test');
  await expect(page.getByText('Connected')).toBeVisible();
  const completion = page.waitForResponse(/\/completion$/);
  await pressButton(page, 'Save');
  await completion;
  await expect(
    page.getByRole('button', { name: `Sync ${SERVER_KIND_LABELS[kind]}` }),
  ).toBeVisible();
}

import { isInLibrary, setStatus, type MemberRecord, type TitleRecord } from '@tracker/core/library';
import {
  listReceivedRecommendationsRoute,
  setRecommendationDismissedRoute,
} from '@tracker/core/recommendations';
import {
  createExportArchive,
  createExportRoute,
  createImportItem,
  readImportFiles,
} from '@tracker/core/transfer';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { createSeason, SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import { getMemberValues } from '../../../../packages/core/src/transfer/library-values.ts';
import { cacheTitles, createFriendship } from '../../../support/friends.ts';
import { runImport } from '../../../support/imports.ts';
import { editTitle, pullLibrary, pushPatches } from '../../../support/library.ts';
import { saveLink } from '../../../support/media-servers.ts';
import type { TestMember } from '../../../support/members.ts';
import { recommendTitle } from '../../../support/notifications.ts';
import { memberRecords, titleRecords } from '../../../support/record-arbitraries.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { getTitleValues } from '../../../support/title-values.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const KEY_OUTSIDE_CATALOGUE = 'film:2';
const TITLE_KEYS = [
  SAMPLE_KEYS.duneFilm,
  SAMPLE_KEYS.twoSeasonSeries,
  SAMPLE_KEYS.duneBook,
  KEY_OUTSIDE_CATALOGUE,
];

const libraries: fc.Arbitrary<{ records: TitleRecord[]; memberRecord: MemberRecord }> = fc.record({
  records: fc.tuple(
    ...TITLE_KEYS.map((key) => titleRecords.map((record) => ({ ...record, title_key: key }))),
  ),
  memberRecord: fc
    .tuple(memberRecords, fc.shuffledSubarray(TITLE_KEYS))
    .map(([record, topTen]) => ({ ...record, top_ten: { value: topTen, stamp: 1 } })),
});

/** Every value that a newly installed app would show. */
async function pullValues(member: TestMember) {
  const { records, memberRecord } = await pullLibrary(member);
  const { top_ten, ...memberValues } = getMemberValues(memberRecord);
  return {
    ...memberValues,
    topTen: top_ten.filter((titleKey) => isInLibrary(records.get(titleKey))),
    titles: TITLE_KEYS.map((key) => getTitleValues(records.get(key) ?? { title_key: key })),
  };
}

test('export, then import into a new account, gives the same library', async () => {
  await fc.assert(
    fc.asyncProperty(libraries, async ({ records, memberRecord }) => {
      const [exporter, importer] = [await server.createMember(), await server.createMember()];
      await pushPatches(exporter, [
        { member: memberRecord },
        ...records.map((title) => ({ title })),
      ]);
      const archive = await createExportArchive(
        await exporter.api.callRoute(createExportRoute, {}),
      );
      const content = await readImportFiles([archive], 'UTC');
      await runImport(server, importer, content, { is_list_sharing_restored: true });
      expect(await pullValues(importer)).toEqual(await pullValues(exporter));
    }),
    { numRuns: 20 },
  );
});

test("the export holds the member's account data, and no friend's e-mail address", async () => {
  const [member, friend] = [await server.createMember(), await server.createMember()];
  await createFriendship(member, friend);
  await saveLink(member, { name: 'Attic' });
  const document = await member.api.callRoute(createExportRoute, {});
  expect(document).toMatchObject({
    profile: { handle: member.handle },
    account_data: {
      account: { email: member.email },
      friends: [{ handle: friend.handle }],
      server_links: [{ name: 'Attic' }],
    },
  });
  expect(JSON.stringify(document)).not.toContain(friend.email);
});

test("the export does not show that a friend dismissed the member's recommendation", async () => {
  const [member, friend] = [await server.createMember(), await server.createMember()];
  await createFriendship(member, friend);
  await recommendTitle(member, friend, SAMPLE_KEYS.duneFilm);
  const exportSentRecommendations = async () =>
    (await member.api.callRoute(createExportRoute, {})).account_data.sent_recommendations;
  const exportedBeforeDismissal = await exportSentRecommendations();

  const { items } = await friend.api.callRoute(listReceivedRecommendationsRoute, { query: {} });
  await friend.api.callRoute(setRecommendationDismissedRoute, {
    params: { id: items[0].id },
    body: { is_dismissed: true },
  });
  expect(exportedBeforeDismissal).toHaveLength(1);
  expect(await exportSentRecommendations()).toEqual(exportedBeforeDismissal);
});

test("an imported book's ISBN reaches the Goodreads file, also from a second account", async () => {
  const [firstMember, secondMember] = [await server.createMember(), await server.createMember()];
  const fetchArchive = async ({ api }: TestMember) =>
    createExportArchive(await api.callRoute(createExportRoute, {}));
  const isbn = '9780441013593';
  const book = createImportItem({
    type: 'book',
    title: 'Dune',
    authors: ['Frank Herbert'],
    ids: { isbns: [isbn] },
    status: 'done',
  });
  await runImport(server, firstMember, { items: [book] });
  await runImport(
    server,
    secondMember,
    await readImportFiles([await fetchArchive(firstMember)], 'UTC'),
  );

  const files = unzipSync((await fetchArchive(secondMember)).bytes);
  expect(strFromU8(files['goodreads/books.csv'])).toContain(`Dune,Frank Herbert,${isbn},`);
});

test('a library of several batches is exported whole', async () => {
  const member = await server.createMember();
  const titleKeys = range(450).map((index) => `film:${9_000_000 + index}`);
  const added_at = { value: Date.now(), stamp: Date.now() };
  await pushPatches(
    member,
    titleKeys.map((title_key) => ({ title: { title_key, added_at } })),
  );
  const { titles } = await member.api.callRoute(createExportRoute, {});
  expect(titles.map(({ title_key }) => title_key).sort()).toEqual(titleKeys);
});

test('a series has its derived status, not the chosen one', async () => {
  const member = await server.createMember();
  const schedule = [createSeason(1, '2020-01-01', 2)];
  const series = server.tmdb.addTitle({ id: 'series:9000000', title: 'Harbour', schedule });
  await cacheTitles(member, [series.id]);
  await editTitle(member, series, (context) => setStatus(context, 'done'));
  expect((await member.api.callRoute(createExportRoute, {})).titles).toMatchObject([
    { title: 'Harbour', status: 'done', values: { status: { choice: 'in_progress' } } },
  ]);
});

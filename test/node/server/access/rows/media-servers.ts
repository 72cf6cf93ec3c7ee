import { getSourceId } from '@tracker/core/catalogue';
import {
  abortServerSyncRoute,
  completeServerSyncRoute,
  deleteServerLinkRoute,
  listHeldTitlesRoute,
  listServerLinksRoute,
  listTitleHoldingsRoute,
  saveServerLinkRoute,
  startServerSyncRoute,
  uploadServerItemsRoute,
  type ServerItem,
  type ServerLinkInput,
} from '@tracker/core/media-servers';
import { ANY_MEMBER, defineAccessRow, OWNER_ONLY } from '../access-row.ts';
import { SHARED_TITLE_KEY, type Scenario } from '../scenario.ts';

// The backend only stores this address. Nothing connects to it.
const LINK: ServerLinkInput = {
  kind: 'jellyfin',
  name: 'Server of the owner',
  base_url: 'https://media.example',
  server_id: 'server',
};
const ITEM: ServerItem = {
  server_item_id: 'item',
  type: 'film',
  tmdb_id: Number(getSourceId(SHARED_TITLE_KEY)),
  imdb_id: null,
  tvdb_id: null,
  normalized_title: null,
  year: null,
  alternative_title: null,
  alternative_year: null,
};

/** The link reuses the owner's id, so each scenario has a link of its own. */
const getInput = ({ owner }: Scenario) => ({ params: { id: owner.id, sync_number: 1 } });
const getSaveInput = (scenario: Scenario) => ({ ...getInput(scenario), body: LINK });
const getUploadInput = (scenario: Scenario) => ({ ...getInput(scenario), body: { items: [ITEM] } });
const getCompletionInput = (scenario: Scenario) => ({
  ...getInput(scenario),
  body: { item_count: 1 },
});

async function stageFirstSync(scenario: Scenario) {
  const { api } = scenario.owner;
  await api.callRoute(deleteServerLinkRoute, getInput(scenario));
  await api.callRoute(saveServerLinkRoute, getSaveInput(scenario));
  await api.callRoute(startServerSyncRoute, getInput(scenario));
  await api.callRoute(uploadServerItemsRoute, getUploadInput(scenario));
}

async function completeFirstSync(scenario: Scenario) {
  await stageFirstSync(scenario);
  await scenario.owner.api.callRoute(completeServerSyncRoute, getCompletionInput(scenario));
}

const readRow = { statuses: ANY_MEMBER, prepare: completeFirstSync };
const writeRow = { statuses: OWNER_ONLY, prepare: stageFirstSync };

export const rows = [
  defineAccessRow({
    ...readRow,
    route: listServerLinksRoute,
    reveals: { text: LINK.name, to: ['owner'] },
  }),
  defineAccessRow({
    ...readRow,
    route: listHeldTitlesRoute,
    reveals: { text: SHARED_TITLE_KEY, to: ['owner'] },
  }),
  defineAccessRow({
    ...readRow,
    route: listTitleHoldingsRoute,
    getInput: () => ({ params: { title_key: SHARED_TITLE_KEY } }),
    reveals: { text: LINK.name, to: ['owner'] },
  }),
  defineAccessRow({ ...writeRow, route: saveServerLinkRoute, getInput: getSaveInput }),
  // Deleting a missing link succeeds. The test checks that the owner's link is still there.
  defineAccessRow({ ...writeRow, route: deleteServerLinkRoute, statuses: ANY_MEMBER, getInput }),
  defineAccessRow({ ...writeRow, route: startServerSyncRoute, getInput }),
  defineAccessRow({ ...writeRow, route: uploadServerItemsRoute, getInput: getUploadInput }),
  defineAccessRow({ ...writeRow, route: completeServerSyncRoute, getInput: getCompletionInput }),
  defineAccessRow({ ...writeRow, route: abortServerSyncRoute, getInput }),
];

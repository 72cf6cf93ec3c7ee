import { saveServerLinkRoute, type ServerLinkInput } from '@tracker/core/media-servers';
import {
  createExportRoute,
  createImportItem,
  createImportRoute,
  DEFAULT_IMPORT_OPTIONS,
  getImportRoute,
  getReviewQueueRoute,
  getWatchedStateRoute,
  listImportsRoute,
  reviewImportItemRoute,
  setWatchedStateRoute,
  startImportRoute,
  undoImportRoute,
  uploadImportItemsRoute,
  uploadWatchedItemsRoute,
  type NewImport,
} from '@tracker/core/transfer';
import { ANY_MEMBER, defineAccessRow, OWNER_ONLY } from '../access-row.ts';
import type { Scenario } from '../scenario.ts';

const ITEM = createImportItem({ type: 'film', title: 'Imported by the owner', status: 'done' });
const NEW_IMPORT: NewImport = {
  source: 'letterboxd',
  options: DEFAULT_IMPORT_OPTIONS,
  member_values: { top_ten: [], lists: {}, reading_goals: {} },
  skip_groups: [],
};
// The backend only stores this address. Nothing connects to it.
const LINK: ServerLinkInput = {
  kind: 'jellyfin',
  name: 'Server of the owner',
  base_url: 'https://media.example',
  server_id: 'server',
};

async function readImportInput({ server, owner }: Scenario) {
  const params = await server.db
    .selectFrom('imports')
    .innerJoin('import_items', 'import_items.import_id', 'imports.id')
    .select(['imports.id', 'import_items.id as item_id'])
    .where('user_id', '=', owner.id)
    .orderBy('imports.id', 'desc')
    .executeTakeFirstOrThrow();
  return { params };
}

async function uploadImport({ owner }: Scenario) {
  const params = await owner.api.callRoute(createImportRoute, { body: NEW_IMPORT });
  await owner.api.callRoute(uploadImportItemsRoute, { params, body: { offset: 0, items: [ITEM] } });
  return params;
}

/** Leaves the item in review, since the catalogue has no such title. */
async function completeImport(scenario: Scenario) {
  const params = await uploadImport(scenario);
  await scenario.owner.api.callRoute(startImportRoute, { params, body: { item_count: 1 } });
  await scenario.server.runJob('run_import_batch', { import_id: params.id });
}

const getLinkInput = ({ owner }: Scenario) => ({ params: { id: owner.id } });
const getSettingsInput = (scenario: Scenario) => ({
  ...getLinkInput(scenario),
  body: { is_enabled: true, is_private: true },
});

async function enableWatchedState(scenario: Scenario) {
  const { api } = scenario.owner;
  await api.callRoute(saveServerLinkRoute, { ...getLinkInput(scenario), body: LINK });
  await api.callRoute(setWatchedStateRoute, getSettingsInput(scenario));
}

const uploadRow = { statuses: OWNER_ONLY, prepare: uploadImport };
const importRow = { statuses: OWNER_ONLY, prepare: completeImport, getInput: readImportInput };
const linkRow = { statuses: OWNER_ONLY, prepare: enableWatchedState };

export const rows = [
  defineAccessRow({
    route: createImportRoute,
    statuses: ANY_MEMBER,
    getInput: () => ({ body: NEW_IMPORT }),
  }),
  defineAccessRow({
    ...uploadRow,
    route: uploadImportItemsRoute,
    getInput: async (scenario) => ({
      ...(await readImportInput(scenario)),
      body: { offset: 1, items: [ITEM] },
    }),
  }),
  defineAccessRow({
    ...uploadRow,
    route: startImportRoute,
    getInput: async (scenario) => ({
      ...(await readImportInput(scenario)),
      body: { item_count: 1 },
    }),
  }),
  defineAccessRow({
    route: listImportsRoute,
    statuses: ANY_MEMBER,
    prepare: completeImport,
    reveals: { text: NEW_IMPORT.source, to: ['owner'] },
  }),
  defineAccessRow({ ...importRow, route: getImportRoute }),
  defineAccessRow({ ...importRow, route: undoImportRoute }),
  defineAccessRow({
    ...importRow,
    route: getReviewQueueRoute,
    reveals: { text: ITEM.title, to: ['owner'] },
  }),
  defineAccessRow({
    ...importRow,
    route: reviewImportItemRoute,
    getInput: async (scenario) => ({
      ...(await readImportInput(scenario)),
      body: { action: 'skip' as const },
    }),
  }),
  defineAccessRow({ ...linkRow, route: getWatchedStateRoute, getInput: getLinkInput }),
  defineAccessRow({ ...linkRow, route: setWatchedStateRoute, getInput: getSettingsInput }),
  defineAccessRow({
    ...linkRow,
    route: uploadWatchedItemsRoute,
    getInput: (scenario) => ({ ...getLinkInput(scenario), body: { items: [ITEM] } }),
  }),
  defineAccessRow({ route: createExportRoute, statuses: ANY_MEMBER }),
];

import {
  checkHandleRoute,
  createSessionRoute,
  deleteAccountRoute,
  deleteAllSessionsRoute,
  deleteAvatarRoute,
  deleteSessionRoute,
  getAccountRoute,
  getAvatarRoute,
  requestSignInCodeRoute,
  saveProfileRoute,
  updateProfileRoute,
  uploadAvatarRoute,
} from '@tracker/core/account';
import { createImage } from '../../../../support/images.ts';
import {
  ANY_MEMBER,
  ANYONE,
  createStatuses,
  defineAccessRow,
  type AccessRow,
} from '../access-row.ts';
import { FRIENDS_ONLY_TEXTS, type Scenario } from '../scenario.ts';

const image = await createImage('teal').png().toBuffer();
const avatarInput = { body: { image_base64: image.toString('base64') } };
const uploadAvatar = ({ owner }: Scenario) => owner.api.callRoute(uploadAvatarRoute, avatarInput);
const reveals: AccessRow['reveals'] = { text: FRIENDS_ONLY_TEXTS.displayName, to: ['owner'] };

export const rows = [
  defineAccessRow({
    route: requestSignInCodeRoute,
    statuses: ANYONE,
    getInput: (_scenario, role) => ({ body: { email: `${role}@example.org` } }),
  }),
  // No code was requested, so knowing the owner's address opens no session.
  defineAccessRow({
    route: createSessionRoute,
    statuses: createStatuses(401),
    getInput: ({ owner }) => ({ body: { email: owner.email, code: '000000' } }),
  }),
  defineAccessRow({ route: deleteSessionRoute, statuses: ANY_MEMBER }),
  defineAccessRow({ route: deleteAllSessionsRoute, statuses: ANY_MEMBER }),
  defineAccessRow({ route: getAccountRoute, statuses: ANY_MEMBER, reveals }),
  defineAccessRow({ route: deleteAccountRoute, statuses: ANY_MEMBER }),
  defineAccessRow({
    route: saveProfileRoute,
    statuses: { ...createStatuses(409), owner: 200 },
    getInput: ({ owner }) => ({
      body: { handle: owner.handle, display_name: 'New name', favourite_genres: [], region: 'GB' },
    }),
  }),
  defineAccessRow({
    route: updateProfileRoute,
    statuses: ANY_MEMBER,
    getInput: () => ({ body: { region: 'GB' } }),
    reveals,
  }),
  defineAccessRow({
    route: checkHandleRoute,
    statuses: ANY_MEMBER,
    getInput: ({ owner }) => ({ params: { handle: owner.handle } }),
  }),
  defineAccessRow({
    route: uploadAvatarRoute,
    statuses: ANY_MEMBER,
    getInput: () => avatarInput,
    reveals,
  }),
  defineAccessRow({
    route: deleteAvatarRoute,
    statuses: ANY_MEMBER,
    prepare: uploadAvatar,
    reveals,
  }),
  defineAccessRow({
    route: getAvatarRoute,
    statuses: ANYONE,
    prepare: uploadAvatar,
    getInput: ({ owner }) => ({ params: { user_id: owner.id }, query: {} }),
  }),
];

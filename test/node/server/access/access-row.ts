import type { Route, RouteInput } from '@tracker/core/common';
import type { Scenario } from './scenario.ts';

/** In calling order. The owner is last, since the owner's call may delete what the others ask for. */
export const ROLES = [
  'signed_out',
  'stranger',
  'blocked',
  'former_friend',
  'declined',
  'pending',
  'friend',
  'owner',
] as const;
export type Role = (typeof ROLES)[number];

type StatusByRole = Record<Role, number>;

export interface AccessRow<Definition extends Route = Route> {
  route: Definition;
  statuses: StatusByRole;
  /** Names the owner, or something of the owner's, wherever the route takes an id. */
  getInput?(
    scenario: Scenario,
    role: Role,
  ): RouteInput<Definition> | Promise<RouteInput<Definition>>;
  /** Creates more of the owner's data before the first call. */
  prepare?(scenario: Scenario): Promise<unknown>;
  /** A text that the reply must contain for exactly these roles. */
  reveals?: { text: string; to: Role[] };
}

export function defineAccessRow<Definition extends Route>(row: AccessRow<Definition>): AccessRow {
  return row as unknown as AccessRow;
}

/** `memberStatus` for every signed-in role, and 401 for the signed-out one. */
export function createStatuses(memberStatus: number): StatusByRole {
  const entries = ROLES.map((role) => [role, role === 'signed_out' ? 401 : memberStatus]);
  return Object.fromEntries(entries);
}

export const NOBODY = createStatuses(404);
export const OWNER_ONLY = { ...NOBODY, owner: 200 };
export const FRIEND_ONLY = { ...NOBODY, friend: 200 };
/** For a route that answers each member about their own data. */
export const ANY_MEMBER = createStatuses(200);
export const ANYONE = { ...ANY_MEMBER, signed_out: 200 };

import type { Profile } from '@tracker/core/account';
import { createRequiredContext } from '../../../platform/required-context.ts';
import type { SessionEndReason } from './session-store.ts';

export interface ActiveSession {
  email: string;
  endSession: (reason: SessionEndReason) => Promise<void>;
}

export const [SessionContext, useSession] = createRequiredContext<ActiveSession>('SessionContext');

/** The signed-in member's profile. It is saved on the device, so it is available offline. */
export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext');

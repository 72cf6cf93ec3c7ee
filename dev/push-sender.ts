import { randomUUID } from 'node:crypto';
import type { PushSender } from '../apps/server/src/features/notifications/index.ts';

/** Accepts every message and contacts nobody. The app's local PushProvider shows the rows. */
export function createLocalPushSender(): PushSender {
  return {
    async sendMessages(messages) {
      return messages.map(() => ({ status: 'accepted', id: randomUUID() }));
    },
    async fetchReceipts(ticketIds) {
      return new Map(ticketIds.map((id) => [id, { status: 'accepted' }]));
    },
  };
}

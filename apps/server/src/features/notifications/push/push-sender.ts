import type { PushContent } from '@tracker/core/notifications';

export const MAX_MESSAGES_PER_REQUEST = 100;
export const MAX_RECEIPTS_PER_REQUEST = 300;

export interface PushMessage extends PushContent {
  token: string;
}

export interface PushFailure {
  /** `unregistered`: the token is dead. `retryable`: a later attempt can succeed. */
  status: 'unregistered' | 'retryable' | 'rejected';
  /** An error code for the log. It never holds a token. */
  reason: string;
}

export type PushTicket = { status: 'accepted'; id: string } | PushFailure;

/** `accepted` means that Apple or Google took the message, not that the phone has it. */
export type PushReceipt = { status: 'accepted' } | PushFailure;

export interface PushSender {
  /** Resolves to one ticket per message, in order. A failed request gives failed tickets. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Leaves out receipts that are not ready. Rejects when the request fails. */
  fetchReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>>;
}

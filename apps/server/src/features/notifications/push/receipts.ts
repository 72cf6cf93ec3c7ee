import { DAY_MS, MINUTE_MS } from '@tracker/core/common';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import type { Tables } from '../../../platform/database/tables/index.ts';
import type { JobHandler } from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';
import { deleteDeadToken } from './device-tokens.ts';
import { logPushFailures } from './failure-log.ts';
import { MAX_RECEIPTS_PER_REQUEST, type PushSender } from './push-sender.ts';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;

type TicketRow = Tables['push_tickets'];
export type SentTicket = Omit<TicketRow, 'sent_at'>;

/** Skips a ticket whose token was deleted while its message was being sent. */
export async function storeTickets(
  db: Database,
  tickets: SentTicket[],
  sentAt: Date,
): Promise<void> {
  if (tickets.length === 0) return;
  await sql`
    insert into push_tickets (id, device_token, sent_at)
    select tickets.id, tickets.device_token, ${sentAt}
    from json_populate_recordset(null::push_tickets, ${JSON.stringify(tickets)}) as tickets
    join device_tokens on device_tokens.token = tickets.device_token
    for key share of device_tokens skip locked
    on conflict do nothing
  `.execute(db);
}

function listDueTickets({ db, getNow }: Platform, afterId = ''): Promise<TicketRow[]> {
  return db
    .selectFrom('push_tickets')
    .selectAll()
    .where('sent_at', '<=', new Date(getNow() - RECEIPT_DELAY_MS))
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(MAX_RECEIPTS_PER_REQUEST)
    .execute();
}

/** A ticket whose receipt is not ready stays for the next run. */
async function checkReceipts(
  { db, logger }: Platform,
  sender: PushSender,
  tickets: TicketRow[],
): Promise<void> {
  const receipts = await sender.fetchReceipts(tickets.map(({ id }) => id));
  if (receipts.size === 0) return;
  logPushFailures(logger, [...receipts.values()]);
  const deadTickets = tickets.filter(({ id }) => receipts.get(id)?.status === 'unregistered');
  for (const ticket of deadTickets) await deleteDeadToken(db, ticket.device_token, ticket.sent_at);
  const answeredIds = [...receipts.keys()];
  await db.deleteFrom('push_tickets').where('id', 'in', answeredIds).execute();
}

export function createReceiptHandler(platform: Platform, sender: PushSender): JobHandler {
  return {
    name: 'check_push_receipts',
    schedule: '*/15 * * * *',
    async run() {
      const cutoff = new Date(platform.getNow() - RECEIPT_LIFETIME_MS);
      await platform.db.deleteFrom('push_tickets').where('sent_at', '<', cutoff).execute();
      let tickets = await listDueTickets(platform);
      while (tickets.length > 0) {
        await checkReceipts(platform, sender, tickets);
        tickets = await listDueTickets(platform, tickets.at(-1)?.id);
      }
    },
  };
}

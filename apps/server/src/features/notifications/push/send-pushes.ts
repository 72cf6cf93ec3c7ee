import { getPushRetryDelayMs } from '@tracker/core/notifications';
import { delay, minBy, zip } from 'es-toolkit';
import type { JobHandler } from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';
import { planDeliveries } from './delivery-plan.ts';
import { deleteDeadToken } from './device-tokens.ts';
import { logPushFailures } from './failure-log.ts';
import {
  claimDeliveries,
  deleteDeliveries,
  enqueueSendJob,
  rescheduleDeliveries,
  sendPushesJob,
  type Delivery,
} from './outbox.ts';
import { MAX_MESSAGES_PER_REQUEST, type PushSender } from './push-sender.ts';
import { storeTickets, type SentTicket } from './receipts.ts';

/** Bounds a run, so that a backlog does not delay a shutdown. */
const MAX_BATCHES_PER_RUN = 10;
/** Keeps the queued run and the scheduled run together below Expo's 600 messages a second. */
const BATCH_INTERVAL_MS = 350;

async function scheduleRetries({ db, getNow }: Platform, deliveries: Delivery[]): Promise<void> {
  if (deliveries.length === 0) return;
  const retries = deliveries.map(({ id, failure_count }) => ({
    id,
    failure_count: failure_count + 1,
    send_at: new Date(getNow() + getPushRetryDelayMs(failure_count + 1)),
  }));
  await rescheduleDeliveries(db, retries);
  await enqueueSendJob(db, minBy(retries, ({ send_at }) => send_at.getTime())?.send_at);
}

async function sendBatch(
  platform: Platform,
  sender: PushSender,
  deliveries: Delivery[],
): Promise<void> {
  const { db, logger, getNow } = platform;
  const plan = await planDeliveries(platform, deliveries);
  await deleteDeliveries(db, plan.droppedDeliveries);
  await rescheduleDeliveries(db, plan.postponedDeliveries);
  const { messagesByDelivery } = plan;
  if (messagesByDelivery.size === 0) return;
  const sentAt = new Date(getNow());
  const tickets = await sender.sendMessages([...messagesByDelivery.values()]);
  logPushFailures(logger, tickets);

  const finishedDeliveries: Delivery[] = [];
  const retryableDeliveries: Delivery[] = [];
  const sentTickets: SentTicket[] = [];
  for (const [delivery, ticket] of zip([...messagesByDelivery.keys()], tickets)) {
    const { device_token } = delivery;
    if (ticket.status === 'retryable') retryableDeliveries.push(delivery);
    else finishedDeliveries.push(delivery);
    if (ticket.status === 'accepted') sentTickets.push({ id: ticket.id, device_token });
    if (ticket.status === 'unregistered') await deleteDeadToken(db, device_token, sentAt);
  }
  await deleteDeliveries(db, finishedDeliveries);
  await storeTickets(db, sentTickets, sentAt);
  await scheduleRetries(platform, retryableDeliveries);
}

/** Also runs every minute, for pushes postponed by quiet hours and for expired leases. */
export function createSendHandler(platform: Platform, sender: PushSender): JobHandler {
  return {
    name: sendPushesJob.name,
    schedule: '* * * * *',
    async run() {
      for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex += 1) {
        const deliveries = await claimDeliveries(platform, MAX_MESSAGES_PER_REQUEST);
        const isLastBatch = deliveries.length < MAX_MESSAGES_PER_REQUEST;
        if (isLastBatch) return sendBatch(platform, sender, deliveries);
        await Promise.all([sendBatch(platform, sender, deliveries), delay(BATCH_INTERVAL_MS)]);
      }
      await enqueueSendJob(platform.db);
    },
  };
}

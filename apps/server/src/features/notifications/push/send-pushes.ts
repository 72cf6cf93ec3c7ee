import { getPushRetryDelayMs } from '@tracker/core/notifications';
import { delay, zip } from 'es-toolkit';
import type { JobHandler } from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';
import { planDelivery } from './delivery-plan.ts';
import { deleteDeadToken } from './device-tokens.ts';
import { logPushFailures } from './failure-log.ts';
import {
  claimDeliveries,
  deleteDeliveries,
  enqueueSendJob,
  rescheduleDelivery,
  sendPushesJob,
  type Delivery,
} from './outbox.ts';
import { MAX_MESSAGES_PER_REQUEST, type PushMessage, type PushSender } from './push-sender.ts';
import { storeTickets, type SentTicket } from './receipts.ts';

/** Bounds a run, so that a backlog does not delay a shutdown. */
const MAX_BATCHES_PER_RUN = 10;
/** Keeps the queued run and the scheduled run together below Expo's 600 messages a second. */
const BATCH_INTERVAL_MS = 350;

/** Returns the messages to send now. The other deliveries are postponed or deleted. */
async function prepareMessages(
  platform: Platform,
  deliveries: Delivery[],
): Promise<Map<Delivery, PushMessage>> {
  const messagesByDelivery = new Map<Delivery, PushMessage>();
  const droppedDeliveries: Delivery[] = [];
  for (const delivery of deliveries) {
    const plan = await planDelivery(platform, delivery);
    if (plan.action === 'send') messagesByDelivery.set(delivery, plan.message);
    else if (plan.action === 'drop') droppedDeliveries.push(delivery);
    else await rescheduleDelivery(platform.db, delivery, plan.sendAt);
  }
  await deleteDeliveries(platform.db, droppedDeliveries);
  return messagesByDelivery;
}

async function scheduleRetries({ db, getNow }: Platform, deliveries: Delivery[]): Promise<void> {
  const now = getNow();
  const retryTimes: number[] = [];
  for (const { id, failure_count } of deliveries) {
    const failureCount = failure_count + 1;
    const retryAt = now + getPushRetryDelayMs(failureCount);
    await rescheduleDelivery(db, { id, failure_count: failureCount }, retryAt);
    retryTimes.push(retryAt);
  }
  if (retryTimes.length > 0) await enqueueSendJob(db, new Date(Math.min(...retryTimes)));
}

async function sendBatch(
  platform: Platform,
  sender: PushSender,
  deliveries: Delivery[],
): Promise<void> {
  const { db, logger, getNow } = platform;
  const messagesByDelivery = await prepareMessages(platform, deliveries);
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
        await sendBatch(platform, sender, deliveries);
        if (deliveries.length < MAX_MESSAGES_PER_REQUEST) return;
        await delay(BATCH_INTERVAL_MS);
      }
      await enqueueSendJob(platform.db);
    },
  };
}

import { countBy } from 'es-toolkit';
import type { Logger } from '../../../platform/logger.ts';
import type { PushReceipt } from './push-sender.ts';

/** Writes one line for a request's tickets or receipts, with a count for each failure reason. */
export function logPushFailures(logger: Logger, results: PushReceipt[]): void {
  const failures = results.filter((result) => result.status !== 'accepted');
  if (failures.length === 0) return;
  logger.warn({ reasons: countBy(failures, ({ reason }) => reason) }, 'Push messages failed');
}

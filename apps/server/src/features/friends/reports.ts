import { ApiError, DAY_MS } from '@tracker/core/common';
import { REPORT_REASON_LABELS, type Report } from '@tracker/core/friends';
import { z } from 'zod';
import { createNotFoundError, selectFriendEntries } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import {
  createJobHandler,
  enqueueJob,
  type JobDefinition,
  type JobHandler,
} from '../../platform/jobs.ts';
import type { Mailer } from '../../platform/mailer.ts';
import type { Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { requireKnownMember } from './blocks.ts';
import { lockMembers } from './pair.ts';

const REPORT_LIMIT: RateLimit = {
  name: 'report',
  maxRequestCount: 20,
  windowMs: DAY_MS,
  message: 'Too many reports. Try again tomorrow',
};

const mailReportJob: JobDefinition<{ report_id: number }> = {
  name: 'mail_report',
  payloadSchema: z.object({ report_id: z.int() }),
};

async function readReviewText(
  db: Database,
  reporterId: string,
  report: Report,
): Promise<string | null> {
  if (!report.title_key) return null;
  const entry = await db
    .selectFrom(selectFriendEntries(db, reporterId).as('entries'))
    .select('comment')
    .where('user_id', '=', report.member_id)
    .where('title_key', '=', report.title_key)
    .executeTakeFirst();
  if (!entry?.comment) throw createNotFoundError();
  return entry.comment;
}

/** Mail goes through the job queue, so an SMTP outage delays it and never fails the report. */
export async function createReport(
  platform: Platform,
  reporterId: string,
  report: Report,
): Promise<void> {
  if (report.member_id === reporterId) {
    throw new ApiError('invalid_input', 'You cannot report yourself', 'member_id');
  }
  await consumeRateLimit(platform, REPORT_LIMIT, reporterId);
  await platform.db.transaction().execute(async (transaction) => {
    await lockMembers(transaction, [reporterId, report.member_id]);
    await requireKnownMember(transaction, { viewerId: reporterId, otherId: report.member_id });
    const reviewText = await readReviewText(transaction, reporterId, report);
    const { id } = await transaction
      .insertInto('reports')
      .values({
        reporter_id: reporterId,
        reported_id: report.member_id,
        reason: report.reason,
        details: report.details || null,
        title_key: report.title_key,
        review_text: reviewText,
        created_at: new Date(platform.getNow()),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueueJob(transaction, mailReportJob, { report_id: id });
  });
}

/** Describes open reports for the operator, oldest first: all of them, or only `reportId`. */
export async function describeOpenReports(db: Database, reportId?: number): Promise<string[]> {
  const query = db
    .selectFrom('reports')
    .innerJoin('profiles as reporter', 'reporter.id', 'reporter_id')
    .innerJoin('profiles as reported', 'reported.id', 'reported_id')
    .selectAll('reports')
    .select(['reporter.handle as reporter_handle', 'reported.handle as reported_handle'])
    .where('resolved_at', 'is', null)
    .orderBy('reports.id');
  const reports = await (reportId ? query.where('reports.id', '=', reportId) : query).execute();
  return reports.map((report) =>
    [
      `Report ${report.id}, ${report.created_at.toISOString()}`,
      `Member: @${report.reported_handle}`,
      `Reported by: @${report.reporter_handle}`,
      `Reason: ${REPORT_REASON_LABELS[report.reason]}`,
      // Quoting escapes line breaks and terminal control sequences in text that members wrote.
      report.details && `Details: ${JSON.stringify(report.details)}`,
      report.title_key && `Review of ${report.title_key}: ${JSON.stringify(report.review_text)}`,
    ]
      .filter(Boolean)
      .join('\n'),
  );
}

export function createMailReportHandler(
  db: Database,
  mailer: Mailer,
  operatorEmail: string,
): JobHandler {
  return createJobHandler(mailReportJob, async ({ report_id: reportId }) => {
    const [description] = await describeOpenReports(db, reportId);
    if (!description) return;
    await mailer.sendMail({
      to: operatorEmail,
      subject: `Movie Book Tracker report ${reportId}`,
      text: `${description}\n\nRun "npm run operator" on the server for the available actions.\n`,
    });
  });
}

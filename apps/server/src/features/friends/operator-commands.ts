import { handleSchema } from '@tracker/core/account';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { deleteAvatar } from '../account/index.ts';
import {
  describeSharedContent,
  raiseRelatedInboxVersions,
  removeRecommendationNotes,
  removeReview,
  setSuspendedAt,
  unshareLists,
  updateNames,
} from './moderation.ts';
import { describeOpenReports } from './reports.ts';

/** An invalid command line. Its message is shown without a stack trace. */
export class OperatorInputError extends Error {}

interface Command {
  name: string;
  parameters: string[];
  summary: string;
  run(platform: Platform, ...values: string[]): Promise<string>;
}

interface TargetMember {
  id: string;
  handle: string;
}

function parseHandle(text: string): string {
  const handle = handleSchema.safeParse(text.replace(/^@/, '')).data;
  if (!handle) throw new OperatorInputError(`"${text}" is not a valid handle`);
  return handle;
}

function findMember(db: Database, handle: string): Promise<TargetMember | undefined> {
  return db
    .selectFrom('profiles')
    .select(['id', 'handle'])
    .where('handle', '=', handle)
    .executeTakeFirst();
}

async function requireMember(db: Database, handle: string): Promise<TargetMember> {
  const member = await findMember(db, parseHandle(handle));
  if (!member) throw new OperatorInputError(`No member has the handle "${handle}"`);
  return member;
}

/** Builds the `run` of a command that changes the member named by its first parameter. */
function createMemberAction(
  applyChange: (platform: Platform, member: TargetMember, ...values: string[]) => Promise<unknown>,
): Command['run'] {
  return async (platform, handle, ...values) => {
    const member = await requireMember(platform.db, handle);
    await applyChange(platform, member, ...values);
    await raiseRelatedInboxVersions(platform.db, member.id);
    return `Updated @${member.handle}`;
  };
}

async function resolveReport({ db, getNow }: Platform, idText: string): Promise<string> {
  const reportId = z.int32().positive().safeParse(Number(idText)).data;
  if (!reportId) throw new OperatorInputError(`"${idText}" is not a valid REPORT_ID`);
  await db
    .updateTable('reports')
    .set('resolved_at', new Date(getNow()))
    .where('id', '=', reportId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new OperatorInputError(`No report has the id ${reportId}`));
  return `Resolved report ${reportId}`;
}

const COMMANDS: Command[] = [
  {
    name: 'reports',
    parameters: [],
    summary: 'List the open reports',
    run: async ({ db }) => (await describeOpenReports(db)).join('\n\n') || 'No open reports',
  },
  { name: 'resolve', parameters: ['REPORT_ID'], summary: 'Close a report', run: resolveReport },
  {
    name: 'show',
    parameters: ['HANDLE'],
    summary: "Print a member's profile, shared lists, and latest reviews and notes",
    run: async ({ db }, handle) => describeSharedContent(db, (await requireMember(db, handle)).id),
  },
  {
    name: 'remove-review',
    parameters: ['HANDLE', 'TITLE_KEY'],
    summary: 'Remove a review',
    run: createMemberAction(async (platform, { id, handle }, titleKey) => {
      const isRemoved = await removeReview(platform, id, titleKey);
      if (!isRemoved) throw new OperatorInputError(`@${handle} has no review of ${titleKey}`);
    }),
  },
  {
    name: 'remove-avatar',
    parameters: ['HANDLE'],
    summary: 'Remove an avatar',
    run: createMemberAction(({ db }, { id }) => deleteAvatar(db, id)),
  },
  {
    name: 'remove-notes',
    parameters: ['HANDLE'],
    summary: 'Remove the notes of all recommendations that a member sent',
    run: createMemberAction(({ db }, { id }) => removeRecommendationNotes(db, id)),
  },
  {
    name: 'unshare-lists',
    parameters: ['HANDLE'],
    summary: "Make all of a member's lists private",
    run: createMemberAction((platform, { id }) => unshareLists(platform, id)),
  },
  {
    name: 'reset-name',
    parameters: ['HANDLE'],
    summary: 'Replace a display name with the handle',
    run: createMemberAction(({ db }, { id, handle }) =>
      updateNames(db, id, { display_name: handle }),
    ),
  },
  {
    name: 'change-handle',
    parameters: ['HANDLE', 'NEW_HANDLE'],
    summary: 'Replace a handle',
    run: createMemberAction(async ({ db }, { id }, newHandle) => {
      const handle = parseHandle(newHandle);
      if (await findMember(db, handle)) throw new OperatorInputError(`@${handle} is taken`);
      await updateNames(db, id, { handle });
    }),
  },
  {
    name: 'suspend',
    parameters: ['HANDLE'],
    summary: "Refuse an account's requests and hide it from other members",
    run: createMemberAction(({ db, getNow }, { id }) => setSuspendedAt(db, id, new Date(getNow()))),
  },
  {
    name: 'restore',
    parameters: ['HANDLE'],
    summary: 'End a suspension',
    run: createMemberAction(({ db }, { id }) => setSuspendedAt(db, id, null)),
  },
];

const SYNOPSIS_WIDTH = 34;

function formatUsage(): string {
  const lines = COMMANDS.map(
    ({ name, parameters, summary }) =>
      `  ${[name, ...parameters].join(' ').padEnd(SYNOPSIS_WIDTH)}${summary}`,
  );
  return ['Usage: npm run operator -- COMMAND', '', ...lines].join('\n');
}

/** Returns the text to print. */
export async function runOperatorCommand(
  platform: Platform,
  [name, ...values]: string[],
): Promise<string> {
  if (name === undefined || name === '--help') return formatUsage();
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (command?.parameters.length !== values.length) throw new OperatorInputError(formatUsage());
  return command.run(platform, ...values);
}

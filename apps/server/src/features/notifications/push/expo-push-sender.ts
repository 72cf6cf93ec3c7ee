import { PUSH_LIFETIME_MS } from '@tracker/core/notifications';
import { findKey, groupBy, zip } from 'es-toolkit';
import { FetchError, ofetch } from 'ofetch';
import { z } from 'zod';
import type {
  PushFailure,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from './push-sender.ts';

const API_PATH = '/--/api/v2/push';
const REQUEST_TIMEOUT_MS = 15_000;

const STATUS_BY_ERROR_CODE: Record<string, PushFailure['status']> = {
  DeviceNotRegistered: 'unregistered',
  MessageRateExceeded: 'retryable',
};

const failureSchema = z
  .object({
    status: z.literal('error'),
    details: z.object({ error: z.string() }).catch({ error: 'Unknown' }),
  })
  .transform(({ details }): PushFailure => ({
    status: STATUS_BY_ERROR_CODE[details.error] ?? 'rejected',
    reason: details.error,
  }));

const acceptedTicketSchema = z
  .object({ status: z.literal('ok'), id: z.string() })
  .transform(({ id }): PushTicket => ({ status: 'accepted', id }));

const acceptedReceiptSchema = z
  .object({ status: z.literal('ok') })
  .transform((): PushReceipt => ({ status: 'accepted' }));

const ticketsReplySchema = z.object({ data: z.array(acceptedTicketSchema.or(failureSchema)) });

const receiptsReplySchema = z.object({
  data: z.record(z.string(), acceptedReceiptSchema.or(failureSchema)),
});

const mixedProjectsReplySchema = z.object({
  errors: z.tuple([
    z.object({
      code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
      details: z.record(z.string(), z.array(z.string())),
    }),
  ]),
});

const INVALID_REPLY: PushFailure = { status: 'rejected', reason: 'InvalidReply' };

/** `pushUrl` is an origin, or the full URL of the send endpoint. */
function getApiUrl(pushUrl: string): string {
  const { pathname, origin } = new URL(pushUrl);
  return pathname === '/' ? origin + API_PATH : origin + pathname.replace(/\/send$/, '');
}

function formatMessage({ token, title, body, data }: PushMessage): Record<string, unknown> {
  return {
    to: token,
    title,
    body,
    data,
    sound: 'default',
    priority: 'high',
    channelId: data.kind,
    ttl: PUSH_LIFETIME_MS / 1000,
  };
}

function classifyRequestError(error: unknown): PushFailure {
  // An unreadable success reply is not retried, since its messages may have been delivered.
  if (error instanceof z.ZodError) return INVALID_REPLY;
  const httpStatus = error instanceof FetchError ? error.status : undefined;
  if (httpStatus === undefined) return { status: 'retryable', reason: 'NetworkError' };
  const isRetryable = httpStatus === 429 || httpStatus >= 500;
  return { status: isRetryable ? 'retryable' : 'rejected', reason: `HTTP ${httpStatus}` };
}

/** Expo refuses a request whose tokens belong to several projects, and lists them by project. */
function findTokensByProject(error: unknown): Record<string, string[]> | undefined {
  if (!(error instanceof FetchError)) return undefined;
  return mixedProjectsReplySchema.safeParse(error.data).data?.errors[0].details;
}

/** Calls Expo's HTTP API directly, because expo-server-sdk has no option for the address. */
export function createExpoPushSender(pushUrl: string, accessToken?: string): PushSender {
  const apiUrl = getApiUrl(pushUrl);

  function postJson(endpoint: string, body: object): Promise<unknown> {
    return ofetch(`${apiUrl}/${endpoint}`, {
      method: 'POST',
      body,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      // Unlike ofetch's timeout option, a signal also covers reading the reply's body.
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  async function postMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    const { data } = ticketsReplySchema.parse(await postJson('send', messages.map(formatMessage)));
    return data.length === messages.length ? data : messages.map(() => INVALID_REPLY);
  }

  /** Any member can register a token of another project, which must not fail the others' pushes. */
  async function sendPerProject(
    messages: PushMessage[],
    tokensByProject: Record<string, string[]>,
  ): Promise<PushTicket[]> {
    const getProject = ({ token }: PushMessage): string =>
      findKey(tokensByProject, (tokens) => tokens.includes(token)) ?? '';
    const ticketsByMessage = new Map<PushMessage, PushTicket>();
    for (const group of Object.values(groupBy(messages, getProject))) {
      const tickets = await postMessages(group).catch((error: unknown) =>
        group.map(() => classifyRequestError(error)),
      );
      for (const [message, ticket] of zip(group, tickets)) ticketsByMessage.set(message, ticket);
    }
    return messages.map((message) => ticketsByMessage.get(message) ?? INVALID_REPLY);
  }

  return {
    async sendMessages(messages) {
      try {
        return await postMessages(messages);
      } catch (error) {
        const tokensByProject = findTokensByProject(error);
        if (tokensByProject) return sendPerProject(messages, tokensByProject);
        return messages.map(() => classifyRequestError(error));
      }
    },

    async fetchReceipts(ticketIds) {
      const { data } = receiptsReplySchema.parse(await postJson('getReceipts', { ids: ticketIds }));
      return new Map(Object.entries(data));
    },
  };
}

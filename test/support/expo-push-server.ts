import { randomUUID } from 'node:crypto';
import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import { startLocalServer, type LocalReply } from '../../dev/local-server.ts';

export const PUSH_SEND_PATH = '/--/api/v2/push/send';
const PUSH_RECEIPTS_PATH = '/--/api/v2/push/getReceipts';

const MAX_MESSAGE_COUNT = 100;
const MAX_MESSAGE_BYTES = 4096;
const MAX_RECEIPT_COUNT = 1000;
const DEFAULT_PROJECT = '@example/tracker';

const messageSchema = z.strictObject({
  to: z.string().regex(/^Expo(nent)?PushToken\[.+\]$/),
  title: z.string().optional(),
  body: z.string().optional(),
  data: z.record(z.string(), z.unknown()).optional(),
  sound: z.string().nullish(),
  channelId: z.string().optional(),
  priority: z.enum(['default', 'normal', 'high']).optional(),
  ttl: z.int().min(0).optional(),
});
type Message = z.infer<typeof messageSchema>;

const receiptsRequestSchema = z.object({ ids: z.array(z.string()).max(MAX_RECEIPT_COUNT) });

interface TokenBehaviour {
  /** An error code such as `DeviceNotRegistered`. */
  ticketError?: string;
  receiptError?: string;
  isReceiptPending?: boolean;
  project?: string;
}

function createRequestError(code: string, details?: unknown): LocalReply {
  return { status: 400, body: { errors: [{ code, message: `Refused with ${code}`, details }] } };
}

function createFailure(token: string, error: string) {
  return { status: 'error', message: `"${token}" failed with ${error}`, details: { error } };
}

/** A local server with the request limits, tickets and receipts that Expo documents. */
export async function startExpoPushServer() {
  const messagesByTicketId = new Map<string, Message>();
  const behavioursByToken = new Map<string, TokenBehaviour>();

  function createTicket(message: Message) {
    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES;
    const error = isTooBig ? 'MessageTooBig' : behavioursByToken.get(message.to)?.ticketError;
    if (error) return createFailure(message.to, error);
    const id = randomUUID();
    messagesByTicketId.set(id, message);
    return { status: 'ok', id };
  }

  function sendMessages(body: unknown): LocalReply {
    const messages = z.array(messageSchema).min(1).safeParse(body).data;
    if (!messages) return createRequestError('VALIDATION_ERROR');
    if (messages.length > MAX_MESSAGE_COUNT) {
      return createRequestError('PUSH_TOO_MANY_NOTIFICATIONS');
    }
    const tokensByProject = groupBy(
      messages.map(({ to }) => to),
      (token) => behavioursByToken.get(token)?.project ?? DEFAULT_PROJECT,
    );
    if (Object.keys(tokensByProject).length > 1) {
      return createRequestError('PUSH_TOO_MANY_EXPERIENCE_IDS', tokensByProject);
    }
    return { body: { data: messages.map(createTicket) } };
  }

  function findReceipt(ticketId: string) {
    const token = messagesByTicketId.get(ticketId)?.to;
    if (!token) return undefined;
    const { receiptError, isReceiptPending } = behavioursByToken.get(token) ?? {};
    if (isReceiptPending) return undefined;
    return receiptError ? createFailure(token, receiptError) : { status: 'ok' };
  }

  function getReceipts(body: unknown): LocalReply {
    const ids = receiptsRequestSchema.safeParse(body).data?.ids;
    if (!ids) return createRequestError('VALIDATION_ERROR');
    return { body: { data: Object.fromEntries(ids.map((id) => [id, findReceipt(id)])) } };
  }

  const server = await startLocalServer(({ method, path, body }) => {
    if (method === 'POST' && path === PUSH_SEND_PATH) return sendMessages(JSON.parse(body));
    if (method === 'POST' && path === PUSH_RECEIPTS_PATH) return getReceipts(JSON.parse(body));
    return { status: 404 };
  });

  return {
    ...server,
    /** The accepted messages for `token`, oldest first. */
    listMessages: (token: string) =>
      [...messagesByTicketId.values()].filter(({ to }) => to === token),
    setTokenBehaviour(token: string, behaviour: TokenBehaviour) {
      behavioursByToken.set(token, behaviour);
    },
  };
}

import { emailSchema } from '@tracker/core/account';
import { defineRoute } from '@tracker/core/common';
import { z } from 'zod';

export const getLatestMailRoute = defineRoute({
  method: 'GET',
  path: '/dev/mailbox',
  summary: 'Get the latest message sent to an address. Only the development server has this route',
  access: 'public',
  query: z.object({ to: emailSchema }),
  reply: z.object({ to: z.string(), subject: z.string(), text: z.string() }),
});

import { z } from 'zod';
import { defineRoute } from './route.ts';

export const checkHealthRoute = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server can reach its database',
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
});

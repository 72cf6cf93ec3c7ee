import { z } from 'zod';
import { defineRoute, emptyReplySchema, timestampSchema } from '../common/index.ts';
import { regionalDatesSchema } from './regional-dates.ts';

export const listRegionalDatesRoute = defineRoute({
  method: 'GET',
  path: '/me/release-dates',
  summary:
    "List the dates in the caller's region of watchlisted films, where they differ from the first release",
  access: 'member',
  reply: z.object({ regional_dates: regionalDatesSchema }),
});

export const getCalendarFeedStatusRoute = defineRoute({
  method: 'GET',
  path: '/me/calendar-feed',
  summary: "Get when the caller's iCalendar address was created, or null when there is none",
  access: 'member',
  reply: z.object({ created_at: timestampSchema.nullable() }),
});

export const createCalendarFeedRoute = defineRoute({
  method: 'POST',
  path: '/me/calendar-feed',
  summary:
    'Create a secret iCalendar address and revoke the previous one. It is returned only once',
  access: 'member',
  reply: z.object({ url: z.string(), created_at: timestampSchema }),
});

export const revokeCalendarFeedRoute = defineRoute({
  method: 'DELETE',
  path: '/me/calendar-feed',
  summary: "Revoke the caller's iCalendar address",
  access: 'member',
  reply: emptyReplySchema,
});

export const getCalendarFeedRoute = defineRoute({
  method: 'GET',
  path: '/calendar-feeds/:token.ics',
  summary: "Get a member's episodes and releases as iCalendar. The token is the only credential",
  access: 'public',
  params: z.object({ token: z.string().max(100) }),
  reply: z.string(),
  replyContentType: 'text/calendar; charset=utf-8',
});

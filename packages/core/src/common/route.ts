import { z } from 'zod';

/** `session` needs a Bearer token; `member` also needs a completed profile. */
export type RouteAccess = 'public' | 'session' | 'member';

/** One HTTP route's contract. Server validation, client types and OpenAPI all derive from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path parameters are written `:name`. */
  path: string;
  summary: string;
  access: RouteAccess;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Defaults to 100 kB. */
  bodyLimitBytes?: number;
  reply: z.ZodType;
  /** Set when the reply is not JSON. The handler's string or bytes are then sent unchanged. */
  replyContentType?: string;
}

export function defineRoute<const Definition extends Route>(route: Definition): Definition {
  return route;
}

export const emptyReplySchema = z.object({});

type InputPart<Definition, Part extends string> =
  Definition extends Record<Part, infer Schema extends z.ZodType>
    ? Record<Part, z.input<Schema>>
    : Partial<Record<Part, undefined>>;

/** The `params`, `query` and `body` that a client passes to a route. */
export type RouteInput<Definition extends Route> = InputPart<Definition, 'params'> &
  InputPart<Definition, 'query'> &
  InputPart<Definition, 'body'>;

export type RouteReply<Definition extends Route> = z.output<Definition['reply']>;

export function buildRoutePath(route: Route, params: Record<string, string | number> = {}): string {
  return route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}

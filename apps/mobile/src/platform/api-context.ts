import type { ApiClient } from './api-client.ts';
import { createRequiredContext } from './required-context.ts';

/** The signed-in account's client. */
export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');

import { QueryClientProvider } from '@tanstack/react-query';
import type { ErrorCode } from '@tracker/core/common';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createApiClient } from '../../../platform/api-client.ts';
import { ApiContext } from '../../../platform/api-context.ts';
import type { AuthUser } from '../../../platform/auth-provider.ts';
import { setIsOnline } from '../../../platform/connectivity.ts';
import { useServices } from '../../../platform/services.ts';
import { useProfileRefresh } from '../profile-queries.ts';
import { createQueryClient, subscribeToRefetchEvents } from './query-client.ts';
import { SessionContext, type ActiveSession } from './session-context.ts';
import { endSession, type SessionEndReason } from './session-store.ts';

const END_REASONS_BY_ERROR_CODE: Partial<Record<ErrorCode, SessionEndReason>> = {
  unauthenticated: 'unknownToken',
  session_revoked: 'revoked',
  account_suspended: 'suspended',
  account_deleted: 'deleted',
};

interface SessionProviderProps {
  user: AuthUser;
  children: ReactNode;
}

function ProfileRefresher(): null {
  useProfileRefresh();
  return null;
}

/** Mount it with `key={user.token}`: the API client and the query cache last for one sign-in. */
export function SessionProvider({ user, children }: SessionProviderProps): ReactElement {
  const { apiUrl, authProvider } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [session] = useState<ActiveSession>(() => ({
    email: user.email,
    endSession: (reason) => endSession(authProvider, user, reason),
  }));
  const [api] = useState(() =>
    createApiClient({
      baseUrl: apiUrl,
      token: user.token,
      onReachabilityChange: setIsOnline,
      onApiError({ code }) {
        const reason = END_REASONS_BY_ERROR_CODE[code];
        if (reason) void session.endSession(reason);
      },
    }),
  );

  useEffect(() => subscribeToRefetchEvents(), []);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={session}>
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>
          <ProfileRefresher />
          {children}
        </QueryClientProvider>
      </ApiContext>
    </SessionContext>
  );
}

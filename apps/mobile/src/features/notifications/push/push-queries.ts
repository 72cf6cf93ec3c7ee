import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { DAY_MS } from '@tracker/core/common';
import { registerDeviceTokenRoute } from '@tracker/core/notifications';
import { useApi } from '../../../platform/api-context.ts';
import type { PushPermission } from '../../../platform/push-provider.ts';
import { useServices } from '../../../platform/services.ts';
import { showErrorToast } from '../../../ui/index.ts';

const PERMISSION_KEY = ['push-permission'];

/** Read again on each return to the foreground, since the system settings can change it. */
export function usePushPermission(): PushPermission | undefined {
  const { pushProvider } = useServices();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: () => pushProvider.getPermission() }).data;
}

export function usePushPermissionRequest(): UseMutationResult<PushPermission, Error, void> {
  const { pushProvider } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushProvider.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
    onError: (error) => showErrorToast(error),
  });
}

/**
 * Registers the device token once the permission is granted. The call is idempotent, and as a query
 * it is repeated after a failure when the app reconnects or returns to the foreground.
 */
export function useDeviceRegistration(): UseQueryResult<unknown> {
  const api = useApi();
  const { pushProvider } = useServices();
  const permission = usePushPermission();
  return useQuery({
    queryKey: ['device-registration'],
    queryFn: async () =>
      api.callRoute(registerDeviceTokenRoute, { body: await pushProvider.getDeviceToken() }),
    enabled: permission === 'granted',
    staleTime: DAY_MS,
  });
}

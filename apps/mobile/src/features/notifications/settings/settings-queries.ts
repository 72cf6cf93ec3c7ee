import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getNotificationSettingsRoute,
  updateNotificationSettingsRoute,
  type NotificationKind,
  type NotificationSettings,
} from '@tracker/core/notifications';
import { useApi } from '../../../platform/api-context.ts';
import { showErrorToast } from '../../../ui/index.ts';

const SETTINGS_KEY = 'notification-settings';

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const api = useApi();
  return useQuery({
    queryKey: [SETTINGS_KEY],
    queryFn: () => api.callRoute(getNotificationSettingsRoute, {}),
  });
}

export function useSetKindEnabled(
  kind: NotificationKind,
): UseMutationResult<NotificationSettings, Error, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations in one scope run in order, so the last tap wins.
    scope: { id: SETTINGS_KEY },
    mutationFn: (isEnabled) =>
      api.callRoute(updateNotificationSettingsRoute, { body: { [kind]: isEnabled } }),
    onMutate: () => queryClient.cancelQueries({ queryKey: [SETTINGS_KEY] }),
    onSuccess: (settings) => queryClient.setQueryData([SETTINGS_KEY], settings),
    onError: (error) => showErrorToast(error),
  });
}

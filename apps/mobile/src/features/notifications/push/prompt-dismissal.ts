import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { DAY_MS } from '@tracker/core/common';
import { noop } from 'es-toolkit';

// Not keyed by account, since the permission belongs to the device.
const STORAGE_KEY = 'push_prompt_dismissed_at';
const DISMISSAL_DURATION_MS = 30 * DAY_MS;

async function readIsDismissed(): Promise<boolean> {
  const dismissedAt = Number(await AsyncStorage.getItem(STORAGE_KEY));
  return Date.now() - dismissedAt < DISMISSAL_DURATION_MS;
}

export function usePromptDismissal(): { isDismissed: boolean; dismissPrompt: () => void } {
  const queryClient = useQueryClient();
  const { data: isDismissed = true } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: readIsDismissed,
    staleTime: Infinity,
  });

  function dismissPrompt(): void {
    queryClient.setQueryData([STORAGE_KEY], true);
    // On a full device the prompt returns at the next start.
    AsyncStorage.setItem(STORAGE_KEY, String(Date.now())).catch(noop);
  }
  return { isDismissed, dismissPrompt };
}

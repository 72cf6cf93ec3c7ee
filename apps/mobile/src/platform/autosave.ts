import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback, type DebouncedState } from 'use-debounce';

const SAVE_DELAY_MS = 800;
const MAX_SAVE_DELAY_MS = 5_000;

/** Schedules `saveValue` after a pause in typing. Unmounting or a change of app state flushes it. */
export function useAutosave<Value>(
  saveValue: (value: Value) => void,
): DebouncedState<(value: Value) => void> {
  const scheduleSave = useDebouncedCallback(saveValue, SAVE_DELAY_MS, {
    maxWait: MAX_SAVE_DELAY_MS,
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => scheduleSave.flush());
    return () => {
      subscription.remove();
      scheduleSave.flush();
    };
  }, [scheduleSave]);
  return scheduleSave;
}

import { create } from 'zustand';

/** Online means that the backend answered the last request, so a backend that hangs is offline. */
export const useConnectivityStore = create(() => ({ isOnline: true }));

export function setIsOnline(isOnline: boolean): void {
  useConnectivityStore.setState({ isOnline });
}

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}

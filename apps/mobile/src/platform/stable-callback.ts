import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * An event handler that keeps its identity and calls the latest `callback`, so that a memoised
 * child or a gesture is not rebuilt. It must not be called during a render.
 */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...callArguments: Arguments) => void,
): (...callArguments: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callArguments) => callbackRef.current(...callArguments), []);
}

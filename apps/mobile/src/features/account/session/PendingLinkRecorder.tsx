import { useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { setPendingLink } from './session-store.ts';

// The app starts at `/`, which must not replace a link that was saved before a restart.
const IGNORED_PATHNAMES = ['/', '/welcome', '/setup'];

/** The current path with its query. */
function useCurrentLink(): string | null {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const params = useGlobalSearchParams<Record<string, string>>();
  if (IGNORED_PATHNAMES.includes(pathname)) return null;

  const queryEntries = Object.entries(params).filter(([name]) => !segments.includes(`[${name}]`));
  const query = new URLSearchParams(queryEntries).toString();
  return query ? `${pathname}?${query}` : pathname;
}

/**
 * Saves the opened link once `shouldSave` is true. It must be mounted from the layout's first
 * render: the router reports `/` after a layout has rendered without its navigator.
 */
export function PendingLinkRecorder({ shouldSave }: { shouldSave: boolean }): null {
  const currentLink = useCurrentLink();
  const [openedLink, setOpenedLink] = useState(currentLink);
  if (currentLink && !openedLink) setOpenedLink(currentLink);

  useEffect(() => {
    if (shouldSave && openedLink) setPendingLink(openedLink);
  }, [shouldSave, openedLink]);
  return null;
}

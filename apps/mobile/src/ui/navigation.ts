import { router, type Href } from 'expo-router';

/** A screen opened by a deep link has no history, so it goes to `fallbackHref`. */
export function goBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

/** Resolves to `copied` when there is no share sheet and the link went to the clipboard. */
export type LinkSharer = (link: { text: string; url: string }) => Promise<'presented' | 'copied'>;

export const shareLinkOnDevice: LinkSharer = async ({ text, url }) => {
  // Android ignores the `url` option.
  await Share.share({ message: `${text} ${url}` });
  return 'presented';
};

export const shareLinkInBrowser: LinkSharer = async (link) => {
  if ('share' in navigator) {
    try {
      await navigator.share(link);
      return 'presented';
    } catch (error) {
      const isCancelled = error instanceof Error && error.name === 'AbortError';
      if (isCancelled) return 'presented';
    }
  }
  if (!(await setStringAsync(link.url))) throw new Error('The browser denied clipboard access');
  return 'copied';
};

import { useServices } from '../platform/services.ts';

/** Resolves a path on the backend, such as an avatar's, to an absolute URL. */
export function useImageUrl(url: string | null | undefined): string | undefined {
  const { apiUrl } = useServices();
  if (!url) return undefined;
  return url.startsWith('/') ? apiUrl + url : url;
}

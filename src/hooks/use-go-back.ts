import { useRouter, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to `fallbackHref` when a deep link opened the screen with no history. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(fallbackHref)),
    [router, fallbackHref],
  );
}

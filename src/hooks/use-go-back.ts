import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to the home screen when a deep link opened the screen with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}

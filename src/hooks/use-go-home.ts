import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Opens the user's home screen with no history behind it. */
export function useGoHome(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }, [router]);
}

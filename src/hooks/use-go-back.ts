import { useNavigation, useRouter, type Href } from 'expo-router';
import { useCallback } from 'react';

/**
 * Goes back, or to `fallbackHref` when a deep link opened the screen with no history. It does
 * nothing once the screen has lost focus, so a late response or a second tap pops no other screen.
 */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  }, [navigation, router, fallbackHref]);
}

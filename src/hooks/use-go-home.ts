import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';

/**
 * Opens the user's home screen with no history behind it, from a screen of the root stack.
 * It is one reset, because a guard may be removing the screens below at the same moment.
 */
export function useGoHome(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.dispatch(CommonActions.reset({ routes: [{ name: 'index' }] })),
    [navigation],
  );
}

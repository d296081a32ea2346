import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

export interface LeaveConfirmation {
  isVisible: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/** Holds back any navigation away (button, hardware back, swipe) until the user confirms it. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return {
    isVisible: blockedAction !== null,
    confirmLeave: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
  };
}

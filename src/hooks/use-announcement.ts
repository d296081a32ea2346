import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsConcealed } from './use-is-concealed';

/** Has TalkBack or VoiceOver read `message` whenever it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const isConcealed = useIsConcealed();
  useEffect(() => {
    if (message && !isConcealed) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isConcealed]);
}

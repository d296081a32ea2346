import { useEffect } from 'react';

import { selectResumeCount } from '@/store/connectivity';

import { useAppSelector } from './use-store';

/** Calls `refresh` on mount, when it changes, on return to the foreground and on reconnection. */
export function useAutomaticRefresh(refresh: () => Promise<void>): void {
  const resumeCount = useAppSelector(selectResumeCount);
  useEffect(() => {
    void refresh();
  }, [refresh, resumeCount]);
}

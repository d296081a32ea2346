import { createContext, use } from 'react';

export const ConcealmentContext = createContext(false);

/**
 * Whether the app lock hides the caller. Whatever reaches the user from outside the view tree (a
 * modal, an announcement, a share sheet) must hold back while this is true.
 */
export function useIsConcealed(): boolean {
  return use(ConcealmentContext);
}

import { selectAccount } from '@/store/session';
import type { Account } from '@/types/api';

import { useAppSelector } from './use-store';

/** The client's link to a psychologist, or null when there is none or it has ended. */
export function useActiveLink(): Account['careLink'] {
  const careLink = useAppSelector(selectAccount)?.careLink;
  return careLink?.status === 'active' ? careLink : null;
}

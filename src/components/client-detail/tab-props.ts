import type { ReactElement } from 'react';

import type { ClientSummary } from '@/types/api';

/** What the Summary, Calendar and Entries tabs of a client have in common. */
export interface TabProps {
  client: ClientSummary;
  /** The client's current day. */
  today: string;
  /** Stays in place. */
  header: ReactElement;
  /** The client's name and the tabs. It scrolls away, which leaves room for large text. */
  intro: ReactElement;
  refetchClient: () => Promise<unknown>;
  onOpenThoughtLog: (id: string) => void;
}

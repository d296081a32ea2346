import type { ClientSummary } from '@/types/api';

/** What the Summary, Calendar and Entries tabs of a client have in common. */
export interface TabProps {
  client: ClientSummary;
  /** The client's current day. */
  today: string;
  /** Refetches the client and whatever is shown of the journal. It never rejects. */
  refresh: () => Promise<unknown>;
  onOpenThoughtLog: (id: string) => void;
}

export { selectCheckIn, selectRefusedEntries, selectThoughtLog } from './selectors';
export type { LoadStatus, SyncState, ThoughtLogEntry } from './selectors';

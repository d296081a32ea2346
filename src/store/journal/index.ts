export { selectCheckIn, selectRefusedEntries, selectThoughtLog } from './selectors';
export type {
  CheckInEntry,
  LoadStatus,
  RefusalCause,
  RefusedEntry,
  SyncState,
  ThoughtLogEntry,
} from './selectors';

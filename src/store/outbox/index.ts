export {
  applyClockCorrection,
  discardEntry,
  discardUnreadableEntries,
  previewClockCorrection,
  retryEntry,
  saveThoughtLogAsNew,
} from './refused-entries';
export type { ClockCorrection } from './refused-entries';
export { deleteThoughtLog, saveCheckIn, saveThoughtLog } from './save-entries';
export { selectUnsentCount } from './slice';
export { syncOutbox } from './sync';

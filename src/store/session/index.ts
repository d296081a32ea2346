export { selectIsOnline } from '../connectivity';
export {
  acceptConsent,
  acceptInvitation,
  changePassword,
  declineConsent,
  deleteAccount,
} from './account-actions';
export { signOut } from './end-session';
export { refreshSession } from './refresh';
export {
  selectAccessLevel,
  selectAccount,
  selectEntryCountAtRisk,
  selectExpiredAccount,
  selectSignOutReason,
  selectToken,
  signOutReasonDismissed,
} from './slice';
export { redeemInvitation, resetStorage, restoreSession, signIn } from './start-session';

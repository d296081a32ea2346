import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { AuthSession } from '@/types/api';

export type AccessLevel =
  'launching' | 'storageError' | 'signedOut' | 'consentRequired' | 'client' | 'psychologist';

export type SignOutReason = 'sessionExpired' | 'accountDeleted' | 'consentDeclined';

interface SignedOutDetails {
  reason: SignOutReason | null;
  /** The account whose session expired. */
  expiredAccount?: { id: string; email: string };
}

export type SessionState =
  | { status: 'launching' }
  | { status: 'storageError'; unsentEntryCount: number | null }
  | ({ status: 'signedOut' } & SignedOutDetails)
  | { status: 'signedIn'; session: AuthSession; isChangingPassword: boolean };

function getAccessLevel(state: SessionState): AccessLevel {
  if (state.status !== 'signedIn') return state.status;
  const { account } = state.session;
  return account.consentRequired ? 'consentRequired' : account.role;
}

const getSession = (state: SessionState) => (state.status === 'signedIn' ? state.session : null);
const getSignedOut = (state: SessionState) => (state.status === 'signedOut' ? state : null);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'launching' } as SessionState,
  reducers: {
    storageFailed: (_state, action: PayloadAction<{ unsentEntryCount: number | null }>) => ({
      status: 'storageError' as const,
      ...action.payload,
    }),
    sessionStarted: (_state, action: PayloadAction<AuthSession>) => ({
      status: 'signedIn' as const,
      session: action.payload,
      isChangingPassword: false,
    }),
    sessionUpdated(state, action: PayloadAction<AuthSession>) {
      if (state.status === 'signedIn') state.session = action.payload;
    },
    passwordChangeToggled(state, action: PayloadAction<boolean>) {
      if (state.status === 'signedIn') state.isChangingPassword = action.payload;
    },
    /** Every slice that holds account data resets on this action. */
    sessionEnded: (_state, action: PayloadAction<SignedOutDetails>) => ({
      status: 'signedOut' as const,
      ...action.payload,
    }),
    signOutReasonDismissed(state) {
      if (state.status === 'signedOut') state.reason = null;
    },
  },
  selectors: {
    selectAccessLevel: getAccessLevel,
    selectSession: getSession,
    selectAccount: (state) => getSession(state)?.account ?? null,
    selectToken: (state) => getSession(state)?.token ?? null,
    selectIsChangingPassword: (state) => state.status === 'signedIn' && state.isChangingPassword,
    selectSignOutReason: (state) => getSignedOut(state)?.reason ?? null,
    selectExpiredAccount: (state) => getSignedOut(state)?.expiredAccount ?? null,
    /** The unsent entries that `resetStorage` would remove, or null when that is unknown. */
    selectEntryCountAtRisk: (state) =>
      state.status === 'storageError' ? state.unsentEntryCount : null,
  },
});

export const {
  storageFailed,
  sessionStarted,
  sessionUpdated,
  passwordChangeToggled,
  sessionEnded,
  signOutReasonDismissed,
} = sessionSlice.actions;

export const {
  selectAccessLevel,
  selectSession,
  selectAccount,
  selectToken,
  selectIsChangingPassword,
  selectSignOutReason,
  selectExpiredAccount,
  selectEntryCountAtRisk,
} = sessionSlice.selectors;

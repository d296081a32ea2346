/** Sends one change and classifies the answer. */
import { createTimestamp } from '@/domain/days';
import { getThoughtLogInput } from '@/domain/thought-log';
import type { ApiRequest } from '@/services/api-client';
import { RequestError, toApiError } from '@/services/api-error';
import type { ApiError } from '@/services/api-error';
import type { CheckIn, CheckInInput, ThoughtLog, ThoughtLogInput } from '@/types/api';

import type { JournalUpdate } from '../journal/slice';
import { sendRequest } from '../send-request';
import { selectToken } from '../session/slice';
import type { AppThunk } from '../types';
import type { Change, Refusal } from './items';

/** What the cache learns from the answer, and the refusal if there was one. */
export interface Outcome {
  update: JournalUpdate;
  refusal: Refusal | null;
}

function sendEntry<Entry extends { updatedAt: string }>(
  request: ApiRequest,
): AppThunk<Promise<Entry>> {
  return async (dispatch) => {
    const entry = await dispatch(sendRequest<Entry>(request));
    // Only the stored entry confirms a write. A Wi-Fi portal may answer with JSON of its own.
    if (typeof entry.updatedAt !== 'string') throw new RequestError({ code: 'offline' });
    return entry;
  };
}

/** A deleted log answers `thought_log_deleted`, so `not_found` means that a restore lost it. */
function sendThoughtLog(data: ThoughtLogInput, isEdit: boolean): AppThunk<Promise<ThoughtLog>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    const createLog = () =>
      dispatch(sendEntry<ThoughtLog>({ method: 'POST', url: '/thoughtlogs', data }));
    if (!isEdit) return createLog();
    const url = `/thoughtlogs/${data.id}`;
    return dispatch(sendEntry<ThoughtLog>({ method: 'PUT', url, data })).catch((error: unknown) => {
      if (toApiError(error).code !== 'not_found') throw error;
      // Another account may have signed in during the request.
      if (selectToken(getState()) !== token) throw new RequestError({ code: 'session_expired' });
      return createLog();
    });
  };
}

function applyChange(change: Change): AppThunk<Promise<JournalUpdate>> {
  return async (dispatch) => {
    switch (change.type) {
      case 'saveCheckIn': {
        const data: CheckInInput = change.checkIn;
        const request = { method: 'PUT', url: '/checkins/today', data } as const;
        return { checkIns: [await dispatch(sendEntry<CheckIn>(request))] };
      }
      case 'saveThoughtLog': {
        const data = getThoughtLogInput(change.thoughtLog);
        return { thoughtLogs: [await dispatch(sendThoughtLog(data, change.cachedMonth !== null))] };
      }
      case 'deleteThoughtLog': {
        const url = `/thoughtlogs/${change.thoughtLogId}`;
        await dispatch(sendRequest({ method: 'DELETE', url }));
        return { deletedThoughtLogId: change.thoughtLogId };
      }
    }
  };
}

/** Returns null when `error` says nothing about the change itself. */
function classifyError(change: Change, { code, serverTime }: ApiError): Outcome | null {
  switch (code) {
    case 'offline':
    case 'rate_limited':
    case 'service_unavailable':
    case 'session_expired':
    case 'account_deleted':
    case 'consent_required':
      return null;
  }
  if (code === 'clock_skew' && serverTime) {
    const clockReading = { serverTime, deviceTime: createTimestamp() };
    return { update: {}, refusal: { cause: 'clockSkew', clockReading } };
  }
  if (code === 'thought_log_deleted' && change.type === 'saveThoughtLog') {
    const update = { deletedThoughtLogId: change.thoughtLog.id };
    return { update, refusal: { cause: 'deletedElsewhere' } };
  }
  const isLogAbsent = code === 'thought_log_deleted' || code === 'not_found';
  if (isLogAbsent && change.type === 'deleteThoughtLog') {
    return { update: { deletedThoughtLogId: change.thoughtLogId }, refusal: null };
  }
  return { update: {}, refusal: { cause: 'rejected', code } };
}

/** Rejects when the change has to be sent again later. */
export function sendChange(change: Change): AppThunk<Promise<Outcome>> {
  return async (dispatch) => {
    try {
      return { update: await dispatch(applyChange(change)), refusal: null };
    } catch (error) {
      const outcome = classifyError(change, toApiError(error));
      if (!outcome) throw error;
      return outcome;
    }
  };
}

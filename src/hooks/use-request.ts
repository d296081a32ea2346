import { useRef, useState } from 'react';

import { toApiError, type ApiError } from '@/services/api-error';

export interface Request {
  /** Runs `task` unless an earlier one is still running. It never rejects. */
  runRequest: (task: () => Promise<unknown>) => Promise<void>;
  isRunning: boolean;
  /** The failure of the latest task. */
  error: ApiError | null;
  clearError: () => void;
}

/** The busy and error state of a button that needs the server. A double tap acts once. */
export function useRequest(): Request {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);

  async function runRequest(task: () => Promise<unknown>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await task();
    } catch (failure) {
      setError(toApiError(failure));
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { runRequest, isRunning, error, clearError: () => setError(null) };
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { errors } from '@/locales/en/errors';

export function isKnownError(error: unknown): error is { code: keyof typeof errors } {
  return (
    typeof error === 'object' && error !== null && 'code' in error && String(error.code) in errors
  );
}

/** Translates an `ApiError` by its code. Any other failure gets a general message. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`errors.${isKnownError(error) ? error.code : 'unknown'}`), [t]);
}

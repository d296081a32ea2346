import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { ApiError } from '@/services/api-error';

interface SubmitFooterProps {
  label: string;
  submit: () => void;
  isSubmitting: boolean;
  error: ApiError | null;
}

/** A form's main button. A failure shows right above it, so it cannot be scrolled out of view. */
export function SubmitFooter({ label, submit, isSubmitting, error }: SubmitFooterProps): ReactNode {
  const getErrorMessage = useErrorMessage();
  return (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button label={label} busy={isSubmitting} onPress={submit} />
    </>
  );
}

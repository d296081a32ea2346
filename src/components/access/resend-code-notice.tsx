import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Notice } from '@/components/ui/notice';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRequest } from '@/hooks/use-request';
import { useToast } from '@/hooks/use-toast';

interface ResendCodeNoticeProps {
  /** What to do when no code arrives. */
  message: string;
  sendCode: () => Promise<unknown>;
}

export function ResendCodeNotice({ message, sendCode }: ResendCodeNoticeProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { runRequest, isRunning, error } = useRequest();

  async function resendCode(): Promise<void> {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    await sendCode();
    showToast(t('access.code.resent'));
  }

  return (
    <>
      <Notice
        tone="neutral"
        icon="help-circle-outline"
        title={t('access.code.missingTitle')}
        message={message}
      >
        <Button
          variant="surface"
          size="compact"
          label={t('access.code.resend')}
          busy={isRunning}
          onPress={() => void runRequest(resendCode)}
        />
      </Notice>
      <FieldError message={error ? getErrorMessage(error) : undefined} />
    </>
  );
}

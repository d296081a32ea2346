import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientHeader } from '@/components/help/client-header';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { normalizeEmail } from '@/domain/validation';
import { useCredentialMessages } from '@/hooks/use-credential-messages';
import { useRequestForm } from '@/hooks/use-request-form';
import { useRequestPasswordResetMutation } from '@/store/api/password-reset';

import { EmailField } from './email-field';
import { Intro } from './intro';
import { SubmitFooter } from './submit-footer';

interface PasswordResetRequestFormProps {
  initialEmail: string;
  onContinue: (email: string) => void;
}

export function PasswordResetRequestForm({
  initialEmail,
  onContinue,
}: PasswordResetRequestFormProps): ReactNode {
  const { t } = useTranslation();
  const { describeEmail } = useCredentialMessages();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const { form, ...submission } = useRequestForm({
    defaultValues: { email: initialEmail },
    onSubmit: async ({ email }) => {
      await requestPasswordReset(email).unwrap();
      onContinue(normalizeEmail(email));
    },
    getFieldMessages: ({ fields }) => ({ email: describeEmail(fields?.email) }),
  });

  return (
    <Screen
      header={<ClientHeader />}
      footer={<SubmitFooter label={t('access.code.send')} {...submission} />}
    >
      <Intro
        scene="invitation"
        title={t('access.reset.title')}
        description={t('access.reset.description')}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      {/* A phone short of memory restarts the app while the user reads the message. */}
      <Button
        variant="text"
        label={t('access.code.haveCode')}
        onPress={() => void form.handleSubmit(({ email }) => onContinue(normalizeEmail(email)))()}
      />
    </Screen>
  );
}

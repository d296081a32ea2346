import { useRouter } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmailField } from '@/components/access/email-field';
import { Intro } from '@/components/access/intro';
import { PasswordField } from '@/components/access/password-field';
import { SignInLink } from '@/components/access/sign-in-link';
import { SubmitFooter } from '@/components/access/submit-footer';
import { ClientHeader } from '@/components/help/client-header';
import { Button } from '@/components/ui/button';
import { Footnote } from '@/components/ui/footnote';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { normalizeEmail } from '@/domain/validation';
import { useCredentialMessages } from '@/hooks/use-credential-messages';
import { useRequestForm } from '@/hooks/use-request-form';
import { useAppDispatch } from '@/hooks/use-store';
import { redeemInvitation } from '@/store/session';

import { InvitationFailure, isInvitationUnusable } from './invitation-failure';
import { InviterCard } from './inviter-card';
import { ReviewEmailDialog } from './review-email-dialog';

export interface PendingInvitationProps {
  code: string;
  psychologistName: string;
}

/** Creates a new client's sign-in from a pending invitation. */
export function RedeemForm({ code, psychologistName }: PendingInvitationProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { describeEmail, describePassword } = useCredentialMessages();
  const [emailInReview, setEmailInReview] = useState<string | null>(null);
  const reviewedEmail = useRef<string | null>(null);
  const emailTakenMessage = t('access.invitation.emailTaken');
  const { form, submit, isSubmitting, error } = useRequestForm({
    defaultValues: { email: '', password: '' },
    onSubmit: async ({ email, password }) => {
      if (normalizeEmail(email) !== reviewedEmail.current) setEmailInReview(normalizeEmail(email));
      else await dispatch(redeemInvitation({ code, email, password }));
    },
    getFieldMessages: ({ code: errorCode, fields }) => ({
      email: errorCode === 'email_taken' ? emailTakenMessage : describeEmail(fields?.email),
      password: describePassword(fields?.password),
    }),
  });

  function confirmEmail(): void {
    reviewedEmail.current = emailInReview;
    setEmailInReview(null);
    submit();
  }

  // Sign-in opens above this screen, and its guard removes it again once it succeeds.
  function openSignIn(): void {
    const params = { intent: 'invitation', email: form.getValues('email') };
    router.navigate({ pathname: '/sign-in', params });
  }

  if (error && isInvitationUnusable(error)) {
    return <InvitationFailure error={error} isRetrying={isSubmitting} onRetry={submit} />;
  }

  const footer =
    form.formState.errors.email?.message === emailTakenMessage ? (
      <Button label={t('access.invitation.emailTakenAction')} onPress={openSignIn} />
    ) : (
      <SubmitFooter
        label={t(error ? 'common.retry' : 'access.invitation.submit')}
        submit={submit}
        isSubmitting={isSubmitting}
        error={error}
      />
    );

  return (
    <Screen header={<ClientHeader />} footer={footer}>
      <Intro title={t('access.invitation.title')} />
      <InviterCard name={psychologistName} />
      <Text color="textSecondary">{t('access.invitation.description')}</Text>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField isNew control={form.control} name="password" onSubmitEditing={submit} />
      <Footnote icon="information-circle-outline" text={t('access.invitation.ageLimit')} />
      <View style={styles.signInLink}>
        <SignInLink onPress={openSignIn} />
      </View>
      {emailInReview !== null && (
        <ReviewEmailDialog
          email={emailInReview}
          onConfirm={confirmEmail}
          onCancel={() => setEmailInReview(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  signInLink: { marginTop: 'auto', marginBottom: -SPACING.screen },
});

import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmailField } from '@/components/access/email-field';
import { Intro } from '@/components/access/intro';
import { PasswordField } from '@/components/access/password-field';
import { SubmitFooter } from '@/components/access/submit-footer';
import { ClientHeader } from '@/components/help/client-header';
import { Button } from '@/components/ui/button';
import { Footnote } from '@/components/ui/footnote';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { BackButton } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/theme';
import { useCredentialMessages } from '@/hooks/use-credential-messages';
import { useRequestForm } from '@/hooks/use-request-form';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectExpiredAccount, selectSignOutReason, signIn } from '@/store/session';

/** One form for both roles: `intent` changes only the words. The guards choose what follows. */
export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { intent, email } = useLocalSearchParams<{ intent?: string; email?: string }>();
  const expiredAccount = useAppSelector(selectExpiredAccount);
  const hasSessionExpired = useAppSelector(selectSignOutReason) === 'sessionExpired';
  const { describeEmail } = useCredentialMessages();
  const { form, ...submission } = useRequestForm({
    defaultValues: { email: email ?? expiredAccount?.email ?? '', password: '' },
    onSubmit: (credentials) => dispatch(signIn(credentials)),
    getFieldMessages: ({ fields }) => ({ email: describeEmail(fields?.email) }),
  });
  const variant = intent === 'professional' || intent === 'invitation' ? intent : 'default';

  function openPasswordReset(): void {
    router.navigate({ pathname: '/reset-password', params: { email: form.getValues('email') } });
  }

  return (
    <Screen
      // After a session expires, home is this screen.
      header={<ClientHeader leading={<BackButton fallbackHref="/welcome" />} />}
      footer={<SubmitFooter label={t('access.signIn.submit')} {...submission} />}
    >
      <Intro
        scene={hasSessionExpired ? undefined : 'signIn'}
        title={t(`access.signIn.${variant === 'professional' ? 'professionalTitle' : 'title'}`)}
        description={t(`access.signIn.descriptions.${variant}`)}
      />
      {hasSessionExpired && (
        <Notice
          icon="time-outline"
          title={t('access.signIn.sessionExpiredTitle')}
          message={t('access.signIn.sessionExpiredMessage')}
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Button
        variant="text"
        size="compact"
        label={t('access.signIn.forgotPassword')}
        onPress={openPasswordReset}
        style={styles.forgotPassword}
      />
      {variant !== 'invitation' && !hasSessionExpired && (
        <Footnote icon="mail-outline" text={t(`access.signIn.noAccount.${variant}`)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-start',
    marginLeft: -SPACING.lg,
    marginTop: -SPACING.sm,
    marginBottom: 'auto',
  },
});

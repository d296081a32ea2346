import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/access/intro';
import { SubmitFooter } from '@/components/access/submit-footer';
import { AccountScreen } from '@/components/account/account-screen';
import { InviterCard } from '@/components/redeem/inviter-card';
import { FormTextField } from '@/components/ui/form-text-field';
import { LeaveDialog } from '@/components/ui/leave-dialog';
import { SectionHeading } from '@/components/ui/list-group';
import { DISPLAY_NAME_MAX_LENGTH } from '@/constants/limits';
import { validateDisplayName } from '@/domain/validation';
import { useGoBack } from '@/hooks/use-go-back';
import { useRequestForm } from '@/hooks/use-request-form';
import { useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { useChangeDisplayNameMutation } from '@/store/api/account';
import { selectAccount } from '@/store/session';

export default function ChangeNameScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const savedName = useAppSelector(selectAccount)?.displayName ?? '';
  const [changeDisplayName, { isSuccess: isSaved }] = useChangeDisplayNameMutation();
  const { form, ...submission } = useRequestForm({
    defaultValues: { displayName: savedName },
    onSubmit: async ({ displayName }) => {
      await changeDisplayName(displayName).unwrap();
      showToast(t('account.name.done'));
    },
  });
  const typedName = useWatch({ control: form.control, name: 'displayName' }).trim();

  // In an effect, so that `LeaveDialog` has stopped guarding by then.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved, goBack]);

  function describeName(displayName: string): string | undefined {
    const reason = validateDisplayName(displayName);
    if (!reason) return undefined;
    return reason === 'required'
      ? t('account.name.required')
      : t('account.name.tooLong', { limit: DISPLAY_NAME_MAX_LENGTH });
  }

  return (
    <AccountScreen footer={<SubmitFooter label={t('common.save')} {...submission} />}>
      <Intro title={t('account.name.title')} description={t('account.name.description')} />
      <FormTextField
        control={form.control}
        name="displayName"
        rules={{ validate: describeName }}
        label={t('account.name.label')}
        characterLimit={DISPLAY_NAME_MAX_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
      <SectionHeading title={t('account.name.preview')} />
      <InviterCard name={typedName || savedName} />
      <LeaveDialog hasUnsavedChanges={!isSaved && typedName !== savedName} />
    </AccountScreen>
  );
}

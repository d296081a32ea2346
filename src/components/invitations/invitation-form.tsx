import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FactList } from '@/components/access/fact-list';
import { Intro } from '@/components/access/intro';
import { SubmitFooter } from '@/components/access/submit-footer';
import { AliasField } from '@/components/clients/alias-field';
import { LeaveDialog } from '@/components/ui/leave-dialog';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { useRequestForm } from '@/hooks/use-request-form';
import { playSaveHaptic } from '@/services/haptics';
import { useCreateInvitationMutation } from '@/store/api/invitations';
import type { Invitation } from '@/types/api';

interface InvitationFormProps {
  defaultAlias: string;
  onCreated: (invitation: Invitation) => void;
}

export function InvitationForm({ defaultAlias, onCreated }: InvitationFormProps): ReactNode {
  const { t } = useTranslation();
  const [createInvitation] = useCreateInvitationMutation();
  const { form, ...submission } = useRequestForm({
    defaultValues: { alias: defaultAlias },
    onSubmit: async (values) => {
      onCreated(await createInvitation(values).unwrap());
      playSaveHaptic();
    },
  });

  return (
    <Screen
      header={<ScreenHeader leading={<BackButton kind="close" />} />}
      footer={<SubmitFooter label={t('invitations.form.submit')} {...submission} />}
    >
      <Intro
        scene="invitation"
        title={t('invitations.create')}
        description={t('invitations.form.description')}
      />
      <AliasField control={form.control} onSubmit={submission.submit} />
      <FactList
        facts={[
          { icon: 'person-outline', text: t('invitations.form.adultsOnly') },
          { icon: 'time-outline', text: t('invitations.form.singleUse') },
        ]}
      />
      <LeaveDialog hasUnsavedChanges={form.formState.isDirty} />
    </Screen>
  );
}

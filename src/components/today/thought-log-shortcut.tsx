import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/action-card';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { useAppSelector } from '@/hooks/use-store';
import { selectEditDrafts } from '@/store/edit-drafts';
import { selectThoughtDraft } from '@/store/thought-draft';

/** Opens the wizard, which resumes the draft when there is one, and any interrupted edit. */
export function ThoughtLogShortcut(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const hasDraft = useAppSelector((state) => selectThoughtDraft(state) !== null);
  const editedLogId = useAppSelector((state) => selectEditDrafts(state)[0]?.id);
  return (
    <>
      {editedLogId && (
        <ActionCard
          background="primaryContainer"
          title={t('thoughts.editDraft.resume')}
          description={t('checkIn.today.draftDescription')}
          leading={<Icon name="document-text-outline" color="primary" />}
          onPress={() => router.navigate(`/thought-log/${editedLogId}/edit`)}
        />
      )}
      <ActionCard
        title={t(hasDraft ? 'checkIn.today.thoughtDraft' : 'checkIn.today.newThoughtLog')}
        description={t(
          hasDraft ? 'checkIn.today.draftDescription' : 'checkIn.today.newThoughtLogDescription',
        )}
        leading={<Avatar icon="create-outline" />}
        onPress={() => router.navigate('/thought-log/new')}
      />
    </>
  );
}

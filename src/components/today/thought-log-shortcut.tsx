import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/action-card';
import { Avatar } from '@/components/ui/avatar';
import { useAppSelector } from '@/hooks/use-store';
import { selectThoughtDraft } from '@/store/thought-draft';

/** Opens the wizard, which resumes the draft when there is one. */
export function ThoughtLogShortcut(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const hasDraft = useAppSelector((state) => selectThoughtDraft(state) !== null);
  return (
    <ActionCard
      title={t(hasDraft ? 'checkIn.today.thoughtDraft' : 'checkIn.today.newThoughtLog')}
      description={t(
        hasDraft ? 'checkIn.today.draftDescription' : 'checkIn.today.newThoughtLogDescription',
      )}
      leading={<Avatar icon="create-outline" />}
      onPress={() => router.navigate('/thought-log/new')}
    />
  );
}

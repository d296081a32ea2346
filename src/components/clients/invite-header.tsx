import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ScreenHeader, TabHeading } from '@/components/ui/screen-header';

interface InviteHeaderProps {
  title: string;
  /** An empty list has a filled button of its own. */
  isListEmpty: boolean;
}

/** The header of the psychologist's list tabs. */
export function InviteHeader({ title, isListEmpty }: InviteHeaderProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScreenHeader
      leading={<TabHeading title={title} />}
      trailing={
        <Button
          variant={isListEmpty ? 'secondary' : 'primary'}
          size="compact"
          icon="add"
          label={t('clients.invite')}
          onPress={() => router.navigate('/invitation/new')}
        />
      }
    />
  );
}

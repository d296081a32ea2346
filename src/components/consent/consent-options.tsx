import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StopSharingDialog } from '@/components/privacy/stop-sharing-dialog';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useActiveLink } from '@/hooks/use-active-link';

/** The rights over an existing journal, which do not depend on accepting a later version. */
export function ConsentOptions(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const link = useActiveLink();
  const [isStoppingSharing, setIsStoppingSharing] = useState(false);
  return (
    <>
      <ListGroup title={t('consent.options.title')}>
        {link && (
          <ListRow
            icon="eye-off-outline"
            label={t('consent.options.stopSharing')}
            description={link.psychologistName}
            onPress={() => setIsStoppingSharing(true)}
          />
        )}
        <ListRow
          icon="download-outline"
          label={t('consent.options.download')}
          onPress={() => router.navigate('/my-data/download')}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          label={t('consent.options.delete')}
          onPress={() => router.navigate('/my-data/delete')}
        />
      </ListGroup>
      {isStoppingSharing && <StopSharingDialog onClose={() => setIsStoppingSharing(false)} />}
    </>
  );
}

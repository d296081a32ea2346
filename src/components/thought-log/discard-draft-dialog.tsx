import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { useAppDispatch } from '@/hooks/use-store';
import { discardThoughtDraft } from '@/store/thought-draft';

interface DiscardDraftDialogProps {
  onDiscarded: () => void;
  onCancel: () => void;
}

export function DiscardDraftDialog({ onDiscarded, onCancel }: DiscardDraftDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  function discardDraft(): void {
    dispatch(discardThoughtDraft()).then(onDiscarded, () => setHasFailed(true));
  }

  return (
    <Dialog
      title={t('thoughts.draft.discardTitle')}
      message={t('thoughts.draft.discardMessage')}
      error={hasFailed ? t('errors.unknown') : undefined}
      actions={[
        { label: t('thoughts.draft.discardConfirm'), variant: 'danger', onPress: discardDraft },
      ]}
      onCancel={onCancel}
    />
  );
}

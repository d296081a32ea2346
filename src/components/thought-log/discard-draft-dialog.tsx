import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { useAppDispatch } from '@/hooks/use-store';
import { discardEditDraft } from '@/store/edit-drafts';
import { discardThoughtDraft } from '@/store/thought-draft';

/** `draft` belongs to a new log, and `editDraft` to a saved one. */
export type DraftKind = 'draft' | 'editDraft';

interface DiscardDraftDialogProps {
  kind: DraftKind;
  id: string;
  onDiscarded: () => void;
  onCancel: () => void;
}

export function DiscardDraftDialog({
  kind,
  id,
  onDiscarded,
  onCancel,
}: DiscardDraftDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  function discardDraft(): void {
    const action = kind === 'draft' ? discardThoughtDraft() : discardEditDraft(id);
    dispatch(action).then(onDiscarded, () => setHasFailed(true));
  }

  return (
    <Dialog
      title={t(`thoughts.${kind}.discardTitle`)}
      message={t(`thoughts.${kind}.discardMessage`)}
      error={hasFailed ? t('errors.unknown') : undefined}
      actions={[
        { label: t('thoughts.draft.discardConfirm'), variant: 'danger', onPress: discardDraft },
      ]}
      onCancel={onCancel}
    />
  );
}

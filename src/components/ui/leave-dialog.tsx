import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';

import { Dialog } from './dialog';

interface LeaveDialogProps {
  hasUnsavedChanges: boolean;
  /** Called when the user chooses to drop the changes, before the screen closes. */
  onDiscard?: () => void;
}

/** Mounted in a form, it asks before any navigation drops unsaved changes. */
export function LeaveDialog({ hasUnsavedChanges, onDiscard }: LeaveDialogProps): ReactNode {
  const { t } = useTranslation();
  const { isVisible, confirmLeave, cancelLeave } = useLeaveConfirmation(hasUnsavedChanges);
  if (!isVisible) return null;

  function discardChanges(): void {
    onDiscard?.();
    confirmLeave();
  }

  return (
    <Dialog
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      actions={[{ label: t('common.leave.confirm'), variant: 'danger', onPress: discardChanges }]}
      cancelLabel={t('common.leave.cancel')}
      onCancel={cancelLeave}
    />
  );
}

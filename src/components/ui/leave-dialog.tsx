import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';

import { Dialog } from './dialog';

/** Mounted in a form, it asks before any navigation drops unsaved changes. */
export function LeaveDialog({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isVisible, confirmLeave, cancelLeave } = useLeaveConfirmation(hasUnsavedChanges);
  if (!isVisible) return null;
  return (
    <Dialog
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      actions={[{ label: t('common.leave.confirm'), variant: 'danger', onPress: confirmLeave }]}
      cancelLabel={t('common.leave.cancel')}
      onCancel={cancelLeave}
    />
  );
}

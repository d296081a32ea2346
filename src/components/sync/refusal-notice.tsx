import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FieldError } from '@/components/ui/field-error';
import { Notice } from '@/components/ui/notice';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRefusalActions, type RefusalCallbacks } from '@/hooks/use-refusal-actions';
import { useAppSelector } from '@/hooks/use-store';
import type { SyncState } from '@/store/journal';
import type { OutboxItem, Refusal } from '@/store/outbox/items';
import { selectOutboxItem } from '@/store/outbox/slice';

import { ClockCorrectionDialog } from './clock-correction-dialog';

/** Says why the server refused an entry and offers the ways out. Otherwise it renders nothing. */
export function RefusalNotice({
  sync,
  ...callbacks
}: { sync: SyncState } & RefusalCallbacks): ReactNode {
  const item = useAppSelector((state) =>
    sync.status === 'refused' ? selectOutboxItem(state, sync.outboxKey) : undefined,
  );
  if (!item?.refusal) return null;
  return <RefusedItemNotice key={item.key} item={item} refusal={item.refusal} {...callbacks} />;
}

interface RefusedItemNoticeProps extends RefusalCallbacks {
  item: OutboxItem;
  refusal: Refusal;
}

function RefusedItemNotice({ item, refusal, ...callbacks }: RefusedItemNoticeProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { confirmation, isBusy, errorMessage, ...actions } = useRefusalActions(item.key, callbacks);
  const subject = item.change.type === 'deleteThoughtLog' ? 'deletion' : 'entry';
  const message =
    refusal.cause === 'rejected'
      ? t('sync.refusal.rejected', { reason: getErrorMessage(refusal) })
      : t(`sync.refusal.${refusal.cause}`);
  // Sending the same item again cannot overcome a wrong time or a deletion.
  const mainAction = {
    clockSkew: { label: t('sync.refusal.correctClock'), onPress: actions.requestCorrection },
    deletedElsewhere: { label: t('sync.refusal.saveAsNew'), onPress: actions.saveAsNew },
    rejected: { label: t('common.retry'), onPress: actions.retrySending },
  }[refusal.cause];

  return (
    <>
      <Notice tone="error" title={t('sync.refusal.title')} message={message}>
        <Button variant="surface" size="compact" busy={isBusy && !confirmation} {...mainAction} />
        <Button
          variant="dangerText"
          size="compact"
          label={t('sync.refusal.discard')}
          disabled={isBusy}
          onPress={actions.requestDiscard}
        />
      </Notice>
      {!confirmation && <FieldError message={errorMessage} />}
      {confirmation?.type === 'discard' && (
        <Dialog
          title={t(`sync.discard.${subject}Title`)}
          message={t(`sync.discard.${subject}Message`)}
          error={errorMessage}
          actions={[
            {
              label: t(`sync.discard.${subject}Confirm`),
              variant: 'danger',
              busy: isBusy,
              onPress: actions.confirmDiscard,
            },
          ]}
          onCancel={actions.cancelConfirmation}
        />
      )}
      {confirmation?.type === 'correction' && (
        <ClockCorrectionDialog
          correction={confirmation.correction}
          isBusy={isBusy}
          error={errorMessage}
          onConfirm={() => actions.confirmCorrection(confirmation.correction.day)}
          onCancel={actions.cancelConfirmation}
        />
      )}
    </>
  );
}

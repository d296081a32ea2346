import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientHeader } from '@/components/help/client-header';
import { SharingNote } from '@/components/journal/sharing-note';
import { RefusalNotice } from '@/components/sync/refusal-notice';
import { SyncBadge } from '@/components/sync/sync-badge';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Dialog } from '@/components/ui/dialog';
import { FieldError } from '@/components/ui/field-error';
import { Screen } from '@/components/ui/screen';
import { getThoughtLogFields } from '@/domain/thought-log';
import { useGoBack } from '@/hooks/use-go-back';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch } from '@/hooks/use-store';
import { useThoughtLog } from '@/hooks/use-thought-log';
import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import type { ThoughtLogEntry } from '@/store/journal';
import { deleteThoughtLog, saveThoughtLog } from '@/store/outbox';

import { SessionSwitch } from './session-switch';
import { ThoughtLogContent } from './thought-log-content';
import { UnavailableThoughtLog } from './unavailable-thought-log';

/** One of the client's own logs, with what they can do to it. */
export function ThoughtLogDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const goBack = useGoBack('/thoughts');
  const showToast = useToast();
  const today = useToday();
  const result = useThoughtLog(id);
  const deletion = useRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  // Stays on screen while the screen closes, in place of the message for a missing log.
  const [deletedLog, setDeletedLog] = useState<ThoughtLogEntry>();
  const thoughtLog = result.thoughtLog ?? deletedLog;
  if (!thoughtLog) return <UnavailableThoughtLog {...result} />;

  function confirmDeletion(): void {
    setDeletedLog(thoughtLog);
    void deletion.runRequest(async () => {
      await dispatch(deleteThoughtLog(id));
      setIsConfirming(false);
      showToast(t('thoughts.detail.deleted'));
      goBack();
    });
  }

  function cancelDeletion(): void {
    setIsConfirming(false);
    setDeletedLog(undefined);
    deletion.clearError();
  }

  return (
    <Screen
      header={<ClientHeader />}
      footer={
        <ButtonRow>
          <Button
            variant="dangerText"
            label={t('common.delete')}
            onPress={() => setIsConfirming(true)}
          />
          <Button
            variant="secondary"
            label={t('common.edit')}
            onPress={() => router.navigate(`/thought-log/${id}/edit`)}
          />
        </ButtonRow>
      }
    >
      <ThoughtLogContent
        log={thoughtLog}
        today={today}
        badge={<SyncBadge sync={thoughtLog.sync} />}
        notice={
          <RefusalNotice
            sync={thoughtLog.sync}
            onSavedAsNew={(newId) => router.replace(`/thought-log/${newId}`)}
            onDiscarded={goBack}
          />
        }
      />
      <SavedSessionSwitch thoughtLog={thoughtLog} />
      <SharingNote />
      {isConfirming && (
        <Dialog
          title={t('thoughts.detail.deleteTitle')}
          message={t('thoughts.detail.deleteMessage')}
          error={deletion.error ? t('sync.actionFailed') : undefined}
          actions={[
            {
              label: t('thoughts.detail.deleteConfirm'),
              variant: 'danger',
              busy: deletion.isRunning,
              onPress: confirmDeletion,
            },
          ]}
          onCancel={cancelDeletion}
        />
      )}
    </Screen>
  );
}

/** Marks or unmarks a saved log with one tap, as before and after a session. */
function SavedSessionSwitch({ thoughtLog }: { thoughtLog: ThoughtLogEntry }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runRequest, error } = useRequest();

  function saveFlag(flaggedForSession: boolean): void {
    const fields = { ...getThoughtLogFields(thoughtLog), flaggedForSession };
    void runRequest(() => dispatch(saveThoughtLog({ id: thoughtLog.id, fields })));
  }

  return (
    <>
      <SessionSwitch value={thoughtLog.flaggedForSession} onChange={saveFlag} />
      <FieldError message={error ? t('sync.actionFailed') : undefined} />
    </>
  );
}

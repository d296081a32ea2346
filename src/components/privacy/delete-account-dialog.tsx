import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { TextField } from '@/components/ui/text-field';
import { isDeletionWord } from '@/domain/deletion-word';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch } from '@/hooks/use-store';
import { deleteAccount } from '@/store/session';

/** The second step of a deletion. On success the route guards return to Welcome. */
export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [typedText, setTypedText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { runRequest, isRunning, error } = useRequest();
  const word = t('settings.deletion.word');
  const isConfirmed = isDeletionWord(typedText);

  function submitDeletion(): void {
    setWasSubmitted(true);
    if (isConfirmed) void runRequest(() => dispatch(deleteAccount()));
  }

  return (
    <Dialog
      title={t('settings.deletion.confirmTitle')}
      message={t('settings.deletion.confirmMessage')}
      actions={[
        {
          label: t(error ? 'common.retry' : 'settings.deletion.confirm'),
          variant: 'danger',
          busy: isRunning,
          onPress: submitDeletion,
        },
      ]}
      error={error ? t('settings.deletion.failed', { reason: getErrorMessage(error) }) : undefined}
      cancelLabel={t('settings.deletion.cancel')}
      onCancel={onClose}
    >
      <TextField
        label={t('settings.deletion.wordLabel', { word })}
        value={typedText}
        onChangeText={setTypedText}
        error={
          wasSubmitted && !isConfirmed ? t('settings.deletion.wordMismatch', { word }) : undefined
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        readOnly={isRunning}
      />
    </Dialog>
  );
}

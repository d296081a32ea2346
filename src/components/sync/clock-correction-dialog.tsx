import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInCard } from '@/components/check-in/check-in-card';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/use-date-format';
import type { ClockCorrection } from '@/store/outbox';

interface ClockCorrectionDialogProps {
  correction: ClockCorrection;
  isBusy: boolean;
  error: string | undefined;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Has the user confirm an entry's corrected date, and the check-in that it would replace. */
export function ClockCorrectionDialog({
  correction: { day, replacedCheckIn },
  isBusy,
  error,
  onConfirm,
  onCancel,
}: ClockCorrectionDialogProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  return (
    <Dialog
      title={t('sync.correction.title')}
      message={t('sync.correction.message')}
      error={error}
      actions={[
        {
          label: t(
            replacedCheckIn ? 'sync.correction.confirmReplacement' : 'sync.correction.confirm',
          ),
          busy: isBusy,
          onPress: onConfirm,
        },
      ]}
      onCancel={onCancel}
    >
      <Card background="primaryContainer">
        <Text variant="heading" centered>
          {formatDate(day, 'dayMonthYear')}
        </Text>
      </Card>
      {replacedCheckIn && (
        <>
          <Text color="textSecondary">{t('sync.correction.replaces')}</Text>
          <CheckInCard checkIn={replacedCheckIn} title={t('sync.correction.replacedTitle')} />
        </>
      )}
    </Dialog>
  );
}

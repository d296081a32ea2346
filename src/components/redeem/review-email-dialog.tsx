import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';

interface ReviewEmailDialogProps {
  email: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Shows the address back, because an account with a mistyped one cannot be recovered. */
export function ReviewEmailDialog({
  email,
  onConfirm,
  onCancel,
}: ReviewEmailDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('access.invitation.reviewTitle')}
      message={t('access.invitation.reviewMessage')}
      actions={[{ label: t('access.invitation.reviewConfirm'), onPress: onConfirm }]}
      cancelLabel={t('access.invitation.reviewCancel')}
      onCancel={onCancel}
    >
      <Card background="primaryContainer">
        <Text variant="button" centered>
          {email}
        </Text>
      </Card>
      <Text variant="small" color="textSecondary">
        {t('access.invitation.reviewAge')}
      </Text>
    </Dialog>
  );
}

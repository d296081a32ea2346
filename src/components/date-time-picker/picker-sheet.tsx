import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Sheet } from '@/components/ui/sheet';
import type { DateTimePickerProps } from '@/services/adapters';

interface PickerSheetProps extends DateTimePickerProps {
  renderInput: (selectedValue: Date, onChange: (value: Date) => void) => ReactNode;
}

/** Holds an inline picker's selection until the user confirms it. */
export function PickerSheet({
  title,
  value,
  onConfirm,
  onCancel,
  renderInput,
}: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      {renderInput(selectedValue, setSelectedValue)}
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />
      </ButtonRow>
    </Sheet>
  );
}

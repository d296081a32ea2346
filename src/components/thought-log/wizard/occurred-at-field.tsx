import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { getClockTime, getTimestampDay } from '@/domain/days';
import { applyPickedDate, getPickerDate } from '@/domain/thought-log-wizard';
import { useAdapters } from '@/hooks/use-adapters';
import { useDayLabel } from '@/hooks/use-day-label';
import type { ThoughtWizard } from '@/hooks/use-thought-wizard';
import { useToday } from '@/hooks/use-today';

import { ErrorAnchor } from './error-anchor';

type PickerMode = 'date' | 'time';

/** A future time is kept and flagged, because the user may choose the day after the time. */
export function OccurredAtField({ wizard }: { wizard: ThoughtWizard }): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const today = useToday();
  const getDayLabel = useDayLabel(today);
  const { value, onChange } = useController({ control: wizard.control, name: 'occurredAt' }).field;
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const day = getDayLabel(getTimestampDay(value), 'dayMonthShort');
  const time = getClockTime(value);

  function openPicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  return (
    <ErrorAnchor wizard={wizard} name="occurredAt">
      <View style={styles.row}>
        <Text variant="small" color="textSecondary">
          {t('thoughts.occurredAt.label')}
        </Text>
        <Button
          variant="surface"
          size="compact"
          icon="calendar-outline"
          label={day}
          accessibilityLabel={t('thoughts.occurredAt.changeDate', { day })}
          onPress={() => openPicker('date')}
          style={styles.button}
        />
        <Button
          variant="surface"
          size="compact"
          icon="time-outline"
          label={time}
          accessibilityLabel={t('thoughts.occurredAt.changeTime', { time })}
          onPress={() => openPicker('time')}
        />
      </View>
      <FieldError
        message={wizard.getVisibleError('occurredAt') && t('thoughts.validation.inFuture')}
      />
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          title={t(`thoughts.occurredAt.${pickerMode}Title`)}
          value={getPickerDate(value)}
          maximumDate={pickerMode === 'date' ? dayjs(today).endOf('day').toDate() : undefined}
          onConfirm={(pickedDate) => {
            setPickerMode(null);
            onChange(applyPickedDate(value, pickerMode, pickedDate));
          }}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: -SPACING.sm,
  },
  button: { maxWidth: '100%' },
});

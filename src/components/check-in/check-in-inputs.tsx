import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmotionPicker } from '@/components/emotion/emotion-picker';
import { IntensitySlider } from '@/components/emotion/intensity-slider';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { NOTE_MAX_LENGTH } from '@/constants/limits';
import { validateCheckIn, type CheckInFields } from '@/domain/check-in';
import { countCodePoints } from '@/domain/text';

/** The emotion, intensity and note of a check-in, each with its error. */
export function CheckInInputs({ control }: { control: Control<CheckInFields> }): ReactNode {
  const { t } = useTranslation();

  function createRules(name: keyof CheckInFields) {
    return {
      validate: (_value: unknown, fields: CheckInFields) => {
        if (!validateCheckIn(fields)[name]) return true;
        if (name !== 'note') return t(`checkIn.form.${name}Required`);
        return t('checkIn.form.noteTooLong', {
          count: countCodePoints(fields.note) - NOTE_MAX_LENGTH,
        });
      },
    };
  }

  const emotion = useController({ control, name: 'emotion', rules: createRules('emotion') });
  const intensity = useController({ control, name: 'intensity', rules: createRules('intensity') });

  return (
    <>
      <Card style={styles.pickerCard}>
        <EmotionPicker
          label={t('checkIn.form.emotion')}
          chipRole="radio"
          selectedEmotions={emotion.field.value ? [emotion.field.value] : []}
          onPress={emotion.field.onChange}
        />
      </Card>
      <FieldError message={emotion.fieldState.error?.message} />
      <Card style={styles.sliderCard}>
        <IntensitySlider
          label={t('checkIn.form.intensity')}
          emotion={emotion.field.value}
          value={intensity.field.value}
          onChange={intensity.field.onChange}
        />
      </Card>
      <FieldError message={intensity.fieldState.error?.message} />
      <FormTextField
        control={control}
        name="note"
        rules={createRules('note')}
        label={t('checkIn.form.note')}
        placeholder={t('checkIn.form.notePlaceholder')}
        characterLimit={NOTE_MAX_LENGTH}
        multiline
        autoComplete="off"
        importantForAutofill="no"
      />
    </>
  );
}

const styles = StyleSheet.create({
  pickerCard: { paddingVertical: 6 },
  sliderCard: { paddingVertical: 14 },
});

import type { ReactNode } from 'react';
import { useController, type Control, type RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { EmotionPicker } from '@/components/emotion/emotion-picker';
import { IntensitySlider } from '@/components/emotion/intensity-slider';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { NOTE_MAX_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { validateCheckIn, type CheckInFields } from '@/domain/check-in';
import { countCodePoints } from '@/domain/text';

interface CheckInInputsProps {
  control: Control<CheckInFields>;
  /** Asks the page to scroll to the offset `y`, where the first invalid input is. */
  onScrollRequest: (y: number) => void;
}

/** The emotion, intensity and note of a check-in, each with its error. */
export function CheckInInputs({ control, onScrollRequest }: CheckInInputsProps): ReactNode {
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

  // The form focuses its first invalid field. A card takes no focus, so it scrolls into view.
  function registerCard(setFieldRef: RefCallBack, event: LayoutChangeEvent): void {
    const { y } = event.nativeEvent.layout;
    setFieldRef({ focus: () => onScrollRequest(y - SPACING.md) });
  }

  return (
    <>
      <Card style={styles.pickerCard} onLayout={(event) => registerCard(emotion.field.ref, event)}>
        <EmotionPicker
          label={t('checkIn.form.emotion')}
          chipRole="radio"
          selectedEmotions={emotion.field.value ? [emotion.field.value] : []}
          onPress={emotion.field.onChange}
        />
      </Card>
      <FieldError message={emotion.fieldState.error?.message} />
      <Card
        style={styles.sliderCard}
        onLayout={(event) => registerCard(intensity.field.ref, event)}
      >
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
  sliderCard: { paddingVertical: SPACING.lg },
});

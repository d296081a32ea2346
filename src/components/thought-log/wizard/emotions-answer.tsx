import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmotionPicker } from '@/components/emotion/emotion-picker';
import { IntensitySlider } from '@/components/emotion/intensity-slider';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { SPACING } from '@/constants/theme';
import type { ThoughtWizard } from '@/hooks/use-thought-wizard';
import type { Emotion } from '@/types/api';

export function EmotionsAnswer({ wizard }: { wizard: ThoughtWizard }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: wizard.control, name: 'emotions' });
  const { value: ratings, onChange } = field;
  const selectedEmotions = ratings.map(({ emotion }) => emotion);

  function toggleEmotion(emotion: Emotion): void {
    onChange(
      selectedEmotions.includes(emotion)
        ? ratings.filter((rating) => rating.emotion !== emotion)
        : [...ratings, { emotion, intensity: null }],
    );
  }

  function setIntensity(emotion: Emotion, intensity: number): void {
    onChange(
      ratings.map((rating) => (rating.emotion === emotion ? { emotion, intensity } : rating)),
    );
  }

  return (
    <>
      <Card style={styles.picker}>
        <EmotionPicker
          label={t('thoughts.fields.emotions')}
          chipRole="checkbox"
          selectedEmotions={selectedEmotions}
          onPress={toggleEmotion}
        />
      </Card>
      {ratings.map(({ emotion, intensity }) => (
        <Card key={emotion}>
          <IntensitySlider
            label={t(`emotions.names.${emotion}`)}
            emotion={emotion}
            hasGlyph
            value={intensity}
            onChange={(newIntensity) => setIntensity(emotion, newIntensity)}
          />
        </Card>
      ))}
    </>
  );
}

/** Goes in the footer and names the emotion, because its slider may be scrolled out of view. */
export function EmotionsError({ wizard }: { wizard: ThoughtWizard }): ReactNode {
  const { t } = useTranslation();
  if (!wizard.getVisibleError('emotions')) return null;
  const unrated = wizard.fields.emotions.find(({ intensity }) => intensity === null);
  const message = unrated
    ? t('thoughts.validation.intensity', { emotion: t(`emotions.names.${unrated.emotion}`) })
    : t('thoughts.validation.emotions');
  return <FieldError message={message} />;
}

const styles = StyleSheet.create({
  picker: { paddingVertical: SPACING.sm - 2 },
});

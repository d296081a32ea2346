import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SharingNote } from '@/components/journal/sharing-note';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { getFirstLine } from '@/domain/text';
import { getStepField, GO_FURTHER_STEP, LAST_STEP } from '@/domain/thought-log-wizard';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import type { ThoughtWizard } from '@/hooks/use-thought-wizard';

import { SessionSwitch } from '../session-switch';
import { EmotionsAnswer } from './emotions-answer';
import { GoFurtherPreview } from './go-further-preview';
import { OccurredAtField } from './occurred-at-field';
import { isRequiredField, TextAnswer } from './text-answer';

/** In a narrower window, at font scale 1, the title size would split a word of the question. */
const MIN_WIDTH_FOR_TITLE = 240;

interface StepContentProps {
  wizard: ThoughtWizard;
  draftStatus?: string;
}

/** The question and the inputs of the wizard's current step, as the children of a `Screen`. */
export function StepContent({ wizard, draftStatus }: StepContentProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { step, fields } = wizard;
  const field = getStepField(step);
  const isTextStep = field !== 'emotions' && field !== 'restructured';
  const fieldName = t(`thoughts.fields.${field}`);
  const question = t(`thoughts.steps.${field}.question`);
  useAnnouncement(question);

  return (
    <>
      <View style={styles.question}>
        <Text variant="smallBold" color="textSecondary">
          {isTextStep && !isRequiredField(field)
            ? t('thoughts.wizard.optionalField', { field: fieldName })
            : fieldName}
        </Text>
        <Heading variant={width / fontScale >= MIN_WIDTH_FOR_TITLE ? 'title' : 'heading'}>
          {question}
        </Heading>
        {!isTextStep && <Text color="textSecondary">{t(`thoughts.steps.${field}.hint`)}</Text>}
      </View>
      {field === 'situation' && <OccurredAtField wizard={wizard} />}
      {field === 'automaticThought' && <Quote text={getFirstLine(fields.situation)} />}
      {step >= GO_FURTHER_STEP && (
        <Quote
          label={t('thoughts.fields.automaticThought')}
          text={fields.automaticThought.trim()}
        />
      )}
      {isTextStep && <TextAnswer wizard={wizard} name={field} status={draftStatus} />}
      {field === 'emotions' && <EmotionsAnswer wizard={wizard} />}
      {field === 'restructured' && <GoFurtherPreview />}
      {(step === GO_FURTHER_STEP || step === LAST_STEP) && (
        <Controller
          control={wizard.control}
          name="flaggedForSession"
          render={({ field: { value, onChange } }) => (
            <SessionSwitch value={value} onChange={onChange} />
          )}
        />
      )}
      <SharingNote />
    </>
  );
}

/** An earlier answer that the current question refers to. With a `label` it is its subject. */
function Quote({ text, label }: { text: string; label?: string }): ReactNode {
  const theme = useTheme();
  return (
    <View style={[styles.quote, { borderColor: label ? theme.primary : theme.border }]}>
      {label ? (
        <>
          <Text variant="captionBold" color="primary">
            {label}
          </Text>
          <Text numberOfLines={5}>{text}</Text>
        </>
      ) : (
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.xs },
  quote: { borderLeftWidth: 3, paddingLeft: SPACING.md },
});

import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { THOUGHT_TEXT_MAX_LENGTH } from '@/constants/limits';
import type { TextStepField } from '@/domain/thought-log-wizard';
import type { ThoughtWizard } from '@/hooks/use-thought-wizard';

import { ErrorAnchor } from './error-anchor';

/** The field's least height, as a share of the window's. */
const HEIGHT_RATIO = 0.21;

const REQUIRED_FIELDS = ['situation', 'automaticThought', 'alternativeReading'] as const;

export function isRequiredField(name: string): name is (typeof REQUIRED_FIELDS)[number] {
  return REQUIRED_FIELDS.some((field) => field === name);
}

interface TextAnswerProps {
  wizard: ThoughtWizard;
  name: TextStepField;
  /** Shown under the field, beside its counter. */
  status?: string;
}

export function TextAnswer({ wizard, name, status }: TextAnswerProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { value, onChange } = useController({ control: wizard.control, name }).field;
  // Someone who was typing goes on typing. Anyone else gets to read the question first.
  const [wasKeyboardOpen] = useState(() => Keyboard.isVisible());

  function getErrorMessage(): string | undefined {
    const reason = wizard.getVisibleError(name);
    if (reason === 'required' && isRequiredField(name)) return t(`thoughts.validation.${name}`);
    return reason && t('thoughts.validation.tooLong', { limit: THOUGHT_TEXT_MAX_LENGTH });
  }

  return (
    <>
      <ErrorAnchor wizard={wizard} name={name}>
        <TextField
          label={t(`thoughts.fields.${name}`)}
          isLabelHidden
          placeholder={t(`thoughts.steps.${name}.placeholder`)}
          value={value}
          onChangeText={onChange}
          error={getErrorMessage()}
          hint={status}
          characterLimit={THOUGHT_TEXT_MAX_LENGTH}
          multiline
          scrollEnabled={false}
          autoFocus={wasKeyboardOpen}
          autoComplete="off"
          multilineHeight={height * HEIGHT_RATIO}
        />
      </ErrorAnchor>
      <Notice icon="bulb-outline" message={t(`thoughts.steps.${name}.hint`)} />
    </>
  );
}

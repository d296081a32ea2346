import { useCallback, useState } from 'react';
import { useForm, useWatch, type Control, type Resolver } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { validateThoughtLog, type ThoughtLogFields } from '@/domain/thought-log';
import {
  findFirstInvalidStep,
  FIRST_STEP,
  GO_FURTHER_STEP,
  listValidatedFields,
} from '@/domain/thought-log-wizard';
import type { FieldReason } from '@/domain/validation';

/** These show while the user edits. A missing answer shows only once the user tries to go on. */
const IMMEDIATE_REASONS: FieldReason[] = ['too_long', 'in_future'];

interface ThoughtWizardOptions {
  initialFields: ThoughtLogFields;
  initialStep?: number;
  /** The time of the log being edited. It stays valid even if this phone's clock is behind it. */
  savedOccurredAt?: string;
  onSave: (fields: ThoughtLogFields, isDirty: boolean) => Promise<void>;
}

export interface ThoughtWizard {
  control: Control<ThoughtLogFields>;
  fields: ThoughtLogFields;
  step: number;
  isDirty: boolean;
  /** How many times an invalid answer has stopped the user. */
  rejectionCount: number;
  saveStatus: 'idle' | 'saving' | 'saved' | 'failed';
  getVisibleError: (name: keyof ThoughtLogFields) => FieldReason | undefined;
  goBack: () => void;
  goNext: () => void;
  goFurther: () => void;
  save: () => void;
  saveWithoutRestructuring: () => void;
}

function createResolver(savedOccurredAt: string | undefined): Resolver<ThoughtLogFields> {
  return (fields) => {
    const reasons = validateThoughtLog(fields);
    if (fields.occurredAt === savedOccurredAt) delete reasons.occurredAt;
    const errors = Object.entries(reasons).map(([name, type]) => [name, { type }] as const);
    return errors.length === 0
      ? { values: fields, errors: {} }
      : { values: {}, errors: Object.fromEntries(errors) };
  };
}

/** The form and the current step of the thought log wizard. */
export function useThoughtWizard({
  initialFields,
  initialStep = FIRST_STEP,
  savedOccurredAt,
  onSave,
}: ThoughtWizardOptions): ThoughtWizard {
  const [step, setStep] = useState(initialStep);
  const [rejectedSteps, setRejectedSteps] = useState<number[]>([]);
  const [saveStatus, setSaveStatus] = useState<ThoughtWizard['saveStatus']>('idle');
  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    defaultValues: initialFields,
    mode: 'onChange',
    resolver: createResolver(savedOccurredAt),
    shouldFocusError: false,
  });
  // Every field has a default value, so none is missing.
  const fields = useWatch({ control }) as ThoughtLogFields;
  const { errors, isDirty } = formState;

  function showErrors(invalidStep: number): void {
    // On a small phone the keyboard would cover the message.
    Keyboard.dismiss();
    setRejectedSteps([...rejectedSteps, invalidStep]);
    setStep(invalidStep);
  }

  function getVisibleError(name: keyof ThoughtLogFields): FieldReason | undefined {
    const reason = errors[name]?.type as FieldReason | undefined;
    const isVisible =
      reason && (rejectedSteps.includes(step) || IMMEDIATE_REASONS.includes(reason));
    return isVisible ? reason : undefined;
  }

  async function validateAndAdvance(): Promise<void> {
    if (await trigger(listValidatedFields(step))) setStep(step + 1);
    else showErrors(step);
  }

  function submitForm(hasChanges: boolean): void {
    void handleSubmit(
      async (validFields) => {
        Keyboard.dismiss();
        setSaveStatus('saving');
        await onSave(validFields, hasChanges).then(
          () => setSaveStatus('saved'),
          () => setSaveStatus('failed'),
        );
      },
      (fieldErrors) => showErrors(findFirstInvalidStep(fieldErrors)),
    )();
  }

  return {
    control,
    fields,
    step,
    isDirty,
    rejectionCount: rejectedSteps.length,
    saveStatus,
    getVisibleError,
    goBack: useCallback(() => setStep(step - 1), [step]),
    goNext: () => void validateAndAdvance(),
    goFurther: () => {
      setValue('restructured', true, { shouldDirty: true });
      setStep(GO_FURTHER_STEP + 1);
    },
    save: () => submitForm(isDirty),
    saveWithoutRestructuring: () => {
      setValue('restructured', false, { shouldDirty: true });
      submitForm(isDirty || initialFields.restructured);
    },
  };
}

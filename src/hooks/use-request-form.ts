import { useEffect, useEffectEvent } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';

import { toApiError, type ApiError } from '@/services/api-error';

import { useRequest } from './use-request';

interface RequestFormOptions<Values extends FieldValues> {
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<unknown>;
  /** The messages to show beside the fields for a refusal. Without any, it becomes `error`. */
  getFieldMessages?: (error: ApiError) => Partial<Record<FieldPath<Values>, string>>;
}

export interface RequestForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. The next edit clears it. */
  error: ApiError | null;
}

/** A form that validates, sends one request at a time, and keeps its text after a failure. */
export function useRequestForm<Values extends FieldValues>({
  defaultValues,
  onSubmit,
  getFieldMessages,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const form = useForm<Values>({ defaultValues });
  const { runRequest, isRunning, error, clearError } = useRequest();

  const onEdit = useEffectEvent(clearError);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => onEdit() }),
    [form],
  );

  async function sendValues(values: Values): Promise<void> {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (failure) {
      const fieldMessages = Object.entries<string | undefined>(
        getFieldMessages?.(toApiError(failure)) ?? {},
      ).filter(([, message]) => message !== undefined);
      if (fieldMessages.length === 0) throw failure;
      for (const [name, message] of fieldMessages) {
        form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
      }
    }
  }

  return {
    form,
    submit: () => void runRequest(() => form.handleSubmit(sendValues)()),
    isSubmitting: isRunning,
    error,
  };
}

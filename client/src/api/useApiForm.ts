import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import { ApiError } from '@ghatline/domain/contract/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { type MutationOptions, showRequestError, useApiAction } from './useApiMutation';

interface ApiFormOptions<Fields extends FieldValues, Values, Result> extends MutationOptions<
  Values,
  Result
> {
  schema: z.ZodType<Values, Fields>;
  defaultValues: DefaultValues<NoInfer<Fields>>;
  save: (values: Values, apiClient: ApiClient) => Promise<Result>;
}

export interface ApiForm<Fields extends FieldValues, Values = Fields> {
  form: UseFormReturn<Fields, unknown, Values>;
  /** Validates and saves. It does nothing while a save is running. */
  submitForm: () => void;
  isSaving: boolean;
}

/** A form that saves through the API. `onError` gets only the failures that belong to no field. */
export function useApiForm<Fields extends FieldValues, Values extends FieldValues, Result>({
  schema,
  defaultValues,
  save,
  onSuccess,
  onError = showRequestError,
  successText,
}: ApiFormOptions<Fields, Values, Result>): ApiForm<Fields, Values> {
  const form = useForm<Fields, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const isSubmittingRef = useRef(false);

  const action = useApiAction(save, {
    successText,
    onSuccess(result, values) {
      form.reset(form.getValues());
      onSuccess?.(result, values);
    },
    onError(error, values) {
      const serverErrors = Object.entries(error instanceof ApiError ? (error.fields ?? {}) : {});
      const fieldErrors = (serverErrors as [Path<Fields>, string][]).filter(
        ([path]) => form.getValues(path) !== undefined,
      );
      fieldErrors.forEach(([path, message], index) =>
        form.setError(path, { message }, { shouldFocus: index === 0 }),
      );
      if (fieldErrors.length === 0) onError(error, values);
    },
  });

  async function submitOnce(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    // The action's onError has already shown a failure.
    await form.handleSubmit((values) => action.mutateAsync(values).catch(() => null))();
    isSubmittingRef.current = false;
  }

  return { form, submitForm: () => void submitOnce(), isSaving: action.isPending };
}

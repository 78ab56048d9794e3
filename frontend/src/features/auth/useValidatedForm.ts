import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

import { ApiError } from '../../api/errors';
import { playHaptic } from '../../services/haptics';

const FIELDS_BY_ERROR_CODE: Partial<Record<string, string>> = {
  invalid_credentials: 'password',
  email_taken: 'email',
  invalid_code: 'code',
};

interface ValidatedForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  /** The state of the submission. `error` is set only if it belongs to no field. */
  submission: { isPending: boolean; error: Error | null };
}

interface FormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<unknown>;
}

function findFieldMessage(error: ApiError, fieldName: string): string | undefined {
  return FIELDS_BY_ERROR_CODE[error.code] === fieldName ? error.message : error.fields[fieldName]?.[0];
}

/** A form that validates with `schema`, and shows the server's errors beside their fields too. */
export function useValidatedForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Values>): ValidatedForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const [formError, setFormError] = useState<Error | null>(null);
  const { isSubmitting } = form.formState;
  // `isSubmitting` changes with the next render, which a second tap can precede.
  const pendingSubmission = useRef<Promise<unknown>>(null);

  function showError(error: ApiError): void {
    const fieldErrors = (Object.keys(defaultValues) as Path<Values>[])
      .map((name) => ({ name, message: findFieldMessage(error, name) }))
      .filter(({ message }) => message !== undefined);
    for (const { name, message } of fieldErrors) {
      form.setError(name, { message });
    }
    setFormError(fieldErrors.length === 0 ? error : null);
    playHaptic('warning');
  }

  async function submitValues(values: Values): Promise<void> {
    setFormError(null);
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      showError(error);
    }
  }

  return {
    ...form,
    submission: { isPending: isSubmitting, error: formError },
    submit() {
      pendingSubmission.current ??= form
        .handleSubmit(submitValues)()
        .finally(() => (pendingSubmission.current = null));
    },
  };
}

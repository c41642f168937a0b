import { errorMessage, isApiError, NetworkError } from "@watch/client-core/platform/http/errors";
import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

export type ContractForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  /** Checks the fields and saves. A second call while saving does nothing. */
  submit: () => void;
  busy: boolean;
  /** Why the last save failed, when the error belongs to no field. */
  failure: string | undefined;
  /** The last save got no response, so a retry may work. */
  noResponse: boolean;
  /** Like `busy`, but current without waiting for a render. */
  isSaving: () => boolean;
};

type FormOptions<Input extends FieldValues, Output> = {
  schema: z.ZodType<Output, Input>;
  defaults: DefaultValues<Input>;
  /** Throw, or reject, to show the failure. Navigating away from in here asks no question. */
  onSubmit: (values: Output) => unknown;
};

/** A form checked by one of the zod contracts. The server's own `fields` errors land beside their fields. */
export function useContractForm<Input extends FieldValues, Output>(
  options: FormOptions<Input, Output>,
): ContractForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaults,
  });
  const saving = useRef(false);

  function showFailure(error: unknown): void {
    const fieldErrors = isApiError(error) ? error.problem.fields : undefined;
    const shown = Object.entries(fieldErrors ?? {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, message] of shown)
      form.setError(name as Path<Input>, { message }, { shouldFocus: true });
    if (shown.length > 0) return;
    form.setError("root", {
      type: error instanceof NetworkError ? "unreachable" : "server",
      message: errorMessage(error),
    });
  }

  async function save(values: Output): Promise<void> {
    try {
      await options.onSubmit(values);
      form.reset(form.getValues());
    } catch (error) {
      showFailure(error);
    }
  }

  function submit(): void {
    if (saving.current) return;
    saving.current = true;
    void form
      .handleSubmit(save)()
      .finally(() => (saving.current = false));
  }

  return {
    ...form,
    submit,
    busy: form.formState.isSubmitting,
    failure: form.formState.errors.root?.message,
    noResponse: form.formState.errors.root?.type === "unreachable",
    isSaving: () => saving.current,
  };
}

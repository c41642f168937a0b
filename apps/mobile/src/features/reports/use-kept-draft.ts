import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useEffect, useEffectEvent } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

const KEY = "report draft";

/**
 * Stores what has been filled in while the form is open, since Android may kill the app behind the camera.
 * The next new report starts from it. Posting or discarding closes the form, and so erases it.
 */
export function useKeptDraft<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "subscribe" | "reset" | "getValues">,
  keptOf: (values: Values) => Partial<Values>,
  enabled: boolean,
): void {
  const { storage } = useAccount();

  const keep = useEffectEvent((): (() => void) => {
    let isTouched = false;
    void storage.getItem(KEY).then((text) => {
      if (!text || isTouched) return;
      form.reset(
        { ...form.getValues(), ...(JSON.parse(text) as Partial<Values>) },
        { keepDefaultValues: true },
      );
    });
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        if (!name) return;
        isTouched = true;
        void storage.setItem(KEY, JSON.stringify(keptOf(values)));
      },
    });
    return () => {
      unsubscribe();
      void storage.removeItem(KEY);
    };
  });
  useEffect(() => (enabled ? keep() : undefined), [enabled]);
}

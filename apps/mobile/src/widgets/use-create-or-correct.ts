import { useRef } from "react";

/**
 * For a form whose id stays the same. An earlier try may have got through with its response lost, and the
 * server answers a repeat with that first version. So a repeat is followed by the values as they are now.
 */
export function useCreateOrCorrect<Values>(
  create: (values: Values) => Promise<unknown>,
  correct: (values: Values) => Promise<unknown>,
): (values: Values) => Promise<void> {
  const tried = useRef(new Set<string>());

  return async (values) => {
    tried.current.add(JSON.stringify(values));
    await create(values);
    if (tried.current.size > 1) await correct(values);
  };
}

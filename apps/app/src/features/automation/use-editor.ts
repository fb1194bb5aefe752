import { Refusal } from '@crm/core/mutation';
import { useState } from 'react';
import { failureOf } from '@/data';

interface Editor<Value> {
  value: Value;
  change: (fields: Partial<Value>) => void;
  isDirty: boolean;
  /** Runs `work`, and if a rule refuses it keeps the reasons. Resolves to whether it went through. */
  attempt: (work: () => unknown) => Promise<boolean>;
  errorOf: (path: string) => string | undefined;
  failure: string | undefined;
}

/** The state of a form whose shape changes as it is edited, as a list of steps of many kinds does. */
export function useEditor<Value extends object>(initial: Value): Editor<Value> {
  const [value, setValue] = useState(initial);
  const [isDirty, setDirty] = useState(false);
  const [error, setError] = useState<unknown>();
  return {
    value,
    isDirty,
    change(fields) {
      setValue((latest) => ({ ...latest, ...fields }));
      setDirty(true);
    },
    attempt: (work) =>
      Promise.resolve()
        .then(work)
        .then(
          () => undefined,
          (refusal: unknown) => refusal,
        )
        .then((refusal) => {
          setError(refusal);
          return refusal === undefined;
        }),
    errorOf: (path) =>
      error instanceof Refusal
        ? error.errors.find(({ field }) => field === path)?.message
        : undefined,
    failure: error === undefined ? undefined : failureOf(error),
  };
}

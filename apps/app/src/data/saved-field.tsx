import { useEffect, useEffectEvent, useState, type ComponentProps, type ReactNode } from 'react';
import { useUnsavedWork } from '@/platform/unsaved-work';
import { TextField } from '@/ui';
import { failureOf } from './form-errors';

interface SavedFieldProps extends Omit<ComponentProps<typeof TextField>, 'value'> {
  value: string;
  /** Throws to refuse, and the reason shows beside the text, which is kept. */
  onSave: (text: string) => Promise<unknown>;
}

/** A field that saves when it is left. It follows other people's edits except while being typed in. */
export function SavedField({ value, onSave, ...props }: SavedFieldProps): ReactNode {
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  useUnsavedWork(typed !== undefined);

  async function save() {
    if (typed === undefined) return;
    try {
      if (typed !== value) await onSave(typed);
      setTyped((latest) => (latest === typed ? undefined : latest));
      setError(undefined);
    } catch (failure) {
      setError(failureOf(failure));
    }
  }
  // A screen that is swiped away never blurs its field.
  const saveOnLeaving = useEffectEvent(() => void save());
  useEffect(() => () => saveOnLeaving(), []);

  return (
    <TextField
      {...props}
      value={typed ?? value}
      error={error}
      onChangeText={setTyped}
      onBlur={save}
    />
  );
}

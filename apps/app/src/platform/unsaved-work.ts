import { useEffect } from 'react';
import { createSlot } from './slot';

/** How many forms hold text that a reload would lose. */
export const unsavedForms = createSlot(0);

/** While true, the page does not reload itself for a new version. */
export function useUnsavedWork(isUnsaved: boolean): void {
  useEffect(() => {
    if (!isUnsaved) return;
    unsavedForms.set(unsavedForms.get() + 1);
    return () => unsavedForms.set(unsavedForms.get() - 1);
  }, [isUnsaved]);
}

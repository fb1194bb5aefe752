import type { ReactNode } from 'react';
import type { PickedFile } from './pick-files';

export interface FileDropProps {
  onFiles: (files: PickedFile[]) => void;
  children: ReactNode;
}

/** Files are pasted and dropped only in a browser. */
export function FileDrop({ children }: FileDropProps): ReactNode {
  return children;
}

import type { ReactNode, SyntheticEvent } from 'react';
import type { FileDropProps } from './file-drop';
import { UNKNOWN_TYPE } from './pick-files';

export function FileDrop({ onFiles, children }: FileDropProps): ReactNode {
  function take(event: SyntheticEvent, { files }: DataTransfer) {
    if (files.length === 0) return;
    event.preventDefault();
    onFiles(
      Array.from(files, (file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        mime: file.type || UNKNOWN_TYPE,
      })),
    );
  }
  return (
    <div
      style={{ display: 'contents' }}
      onDragOver={(event) => event.dataTransfer.types.includes('Files') && event.preventDefault()}
      onDrop={(event) => take(event, event.dataTransfer)}
      onPaste={(event) => take(event, event.clipboardData)}
    >
      {children}
    </div>
  );
}

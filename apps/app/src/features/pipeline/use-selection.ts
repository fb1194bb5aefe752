import { useState } from 'react';
import type { BoardView } from './board-context';

type Selecting = Pick<BoardView, 'selection' | 'select'> & {
  setSelecting: (isOn: boolean) => void;
};

export function useSelection(): Selecting {
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  return {
    selection,
    setSelecting: (isOn) => setSelection(isOn ? new Set() : null),
    select: (leadIds, isSelected) =>
      setSelection((before) => {
        const after = new Set(before);
        for (const id of leadIds) after[isSelected ? 'add' : 'delete'](id);
        return after;
      }),
  };
}

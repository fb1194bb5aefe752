import type { Lead } from '@crm/core/leads';
import type { Stage } from '@crm/core/pipelines';
import { createContext, use } from 'react';
import type { DragControls } from './use-board-drag';

export interface BoardView {
  /** Filters and sorts a column's leads. */
  arrange: (leads: readonly Lead[]) => Lead[];
  /** Null unless leads are being selected. */
  selection: ReadonlySet<string> | null;
  select: (leadIds: string[], isSelected: boolean) => void;
  showsRules: boolean;
  onAdd: (stage: Stage) => void;
}

type Board = BoardView & { drag: DragControls; heldId: string | undefined };

export const BoardContext = createContext<Board | null>(null);

export function useBoard(): Board {
  const board = use(BoardContext);
  if (!board) throw new Error('Columns and cards belong on a board');
  return board;
}

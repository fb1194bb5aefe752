import type { Context } from '../mutation/context.ts';
import { entryBase } from '../timeline/entry.ts';
import type { LostEdit } from './entries.ts';

export function keepLostEdits(
  context: Context,
  leadId: string,
  lost: [field: string, value: LostEdit['value']][],
): void {
  for (const [field, value] of lost) {
    context.store.put('timeline', {
      ...entryBase(context, leadId),
      kind: 'lostEdit',
      field,
      value,
    });
  }
}

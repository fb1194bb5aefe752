import type { z } from 'zod';
import { accountStatus } from '../accounts/account.ts';
import type { Store } from '../store/store.ts';
import type { Table } from '../store/tables.ts';
import type { Context, Viewer } from './context.ts';
import { forbidden, parseOrRefuse, Refusal } from './refusal.ts';

export interface Mutation<Input extends z.ZodType = z.ZodType, Result = unknown> {
  /** Stored in outboxes, so it never changes, and its input only gains optional fields. */
  name: string;
  input: Input;
  /** Rights to a particular lead are checked where it is read, by `requireLead`. */
  permission(viewer: Viewer): boolean;
  /** What a device does without a connection. */
  offline: 'queue' | 'refuse';
  run(context: Context, input: z.output<Input>): Promise<Result>;
}

export function defineMutation<Input extends z.ZodType, Result>(
  mutation: Mutation<Input, Result>,
): Mutation<Input, Result> {
  return mutation;
}

/** The one way to make a change, on a device and on the server. Throws a `Refusal`. */
export async function runMutation<Input extends z.ZodType, Result>(
  context: Context,
  mutation: Mutation<Input, Result>,
  input: z.input<Input>,
): Promise<Result> {
  if (!mutation.permission(context)) throw forbidden();
  if (context.member && accountStatus(context.account, context.now) === 'expired') {
    throw new Refusal('expired', /* i18n */ 'This account is read-only until it is subscribed.');
  }
  return mutation.run(context, parseOrRefuse(mutation.input, input));
}

/** Ids come from devices, so creating a row must never overwrite one. */
export async function requireUnusedId(store: Store, table: Table, id: string): Promise<void> {
  if (await store.get(table, id)) {
    throw new Refusal('conflict', /* i18n */ 'This has been saved already.');
  }
}

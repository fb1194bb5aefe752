import { runMutation, type Context, type Events, type Mutation } from '@crm/core/mutation';
import { Draft } from '@crm/core/store';
import { newId } from '@crm/core/values';
import type { z } from 'zod';
import type { Lock } from './stamps.ts';

type Authorship = Pick<Context, 'actor' | 'member' | 'at' | 'seenAt' | 'newId'>;

/** One locked transaction on an account, as one author sees it. */
export interface Change extends Omit<Context, 'emit'>, Lock {
  /** All or nothing: a caller may catch the `Refusal` and carry on. */
  run<Input extends z.ZodType, Result>(
    mutation: Mutation<Input, Result>,
    input: z.input<Input>,
    authorship?: Partial<Authorship>,
  ): Promise<Result>;
}

/** The server's own effects. They act as the server and at the present, whoever caused the event. */
export type Reactions = {
  [Name in keyof Events]?: (change: Change, event: Events[Name]) => Promise<void>;
};

export function byServer(now: number): Authorship {
  return { actor: { type: 'system' }, member: null, at: now, seenAt: now, newId };
}

export function openChange(fields: Omit<Change, 'run'>, reactions: Reactions[]): Change {
  return {
    ...fields,
    async run(mutation, input, authorship) {
      // An earlier mutation of this transaction may have changed either.
      const account = (await fields.store.get('accounts', fields.accountId)) ?? fields.account;
      const member = fields.member && (await fields.store.get('members', fields.member.id));
      const store = new Draft(fields.store);
      const effects: ((change: Change) => Promise<void> | undefined)[] = [];
      const emit: Context['emit'] = (name, event) => {
        for (const subject of reactions) effects.push((change) => subject[name]?.(change, event));
      };

      const context = { ...fields, account, ...(member && { member }), ...authorship, store, emit };
      const result = await runMutation(context, mutation, input);
      store.applyTo(fields.store);
      const server = openChange({ ...fields, ...byServer(fields.now) }, reactions);
      for (const effect of effects) await effect(server);
      return result;
    },
  };
}

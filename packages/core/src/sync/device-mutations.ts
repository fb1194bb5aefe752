import * as accounts from '../accounts/mutations.ts';
import * as automation from '../automation/mutations.ts';
import * as dashboard from '../dashboard/mutations.ts';
import * as fields from '../fields/mutations.ts';
import * as leads from '../leads/mutations.ts';
import * as messaging from '../messaging/mutations.ts';
import type { Mutation } from '../mutation/mutation.ts';
import * as pipelines from '../pipelines/mutations.ts';
import * as tasks from '../tasks/mutations.ts';
import * as templates from '../templates/mutations.ts';
import * as timeline from '../timeline/mutations.ts';

/** What a device may push: every export of each subject's `mutations.ts`, by name. */
export const deviceMutations: ReadonlyMap<string, Mutation> = new Map(
  [accounts, automation, dashboard, fields, leads, messaging, pipelines, tasks, templates, timeline]
    .flatMap((subject) => Object.values<Mutation>(subject))
    .map((mutation) => [mutation.name, mutation]),
);

/** Ids for a pushed mutation's history rows, the same on the device and on the server. */
export function derivedIds(clientId: string, counter: number): () => string {
  let count = 0;
  return () => `${clientId}-${counter}-${++count}`;
}

export type { LeadCreated, StageChange } from '../leads/entries.ts';
export * from './entry.ts';
export * from './mutations.ts';

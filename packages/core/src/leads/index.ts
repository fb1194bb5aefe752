export * from './access.ts';
export * from './contact.ts';
export { leadFormSchema } from './create-lead.ts';
export * from './duplicates.ts';
export * from './lead.ts';
export * from './mutations.ts';
export * from './start-lead.ts';

export * from './entry.ts';
export * from './mutations.ts';

export * from './draft.ts';
export * from './memory-store.ts';
export * from './store.ts';
export * from './tables.ts';

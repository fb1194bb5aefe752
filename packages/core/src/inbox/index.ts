export * from './assign-in-turn.ts';
export * from './mutations.ts';
export * from './waiting.ts';

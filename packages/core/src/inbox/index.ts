export * from './assign-in-turn.ts';
export * from './waiting.ts';

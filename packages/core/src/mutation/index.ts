export * from './context.ts';
export * from './events.ts';
export * from './last-edit.ts';
export * from './mutation.ts';
export * from './permissions.ts';
export * from './refusal.ts';

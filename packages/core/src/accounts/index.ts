export * from './account.ts';
export * from './credentials.ts';
export * from './mutations.ts';
export * from './open-account.ts';

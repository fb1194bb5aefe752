export * from './custom-field.ts';
export * from './mutations.ts';

export * from './placeholders.ts';
export * from './template.ts';
export * from './mutations.ts';

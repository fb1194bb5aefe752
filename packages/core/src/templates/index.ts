export * from './placeholders.ts';
export * from './template.ts';

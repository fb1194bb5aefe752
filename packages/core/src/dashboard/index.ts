export * from './figures.ts';
export * from './layout.ts';
export * from './periods.ts';

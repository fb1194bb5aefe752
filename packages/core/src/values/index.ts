export * from './email.ts';
export * from './id.ts';
export * from './money.ts';
export * from './lists.ts';
export * from './phone.ts';
export * from './text.ts';
export * from './time.ts';

export * from './cursor.ts';
export * from './device-mutations.ts';
export * from './protocol.ts';
export * from './scope.ts';

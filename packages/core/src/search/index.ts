export * from './match-contacts.ts';
export * from './terms.ts';

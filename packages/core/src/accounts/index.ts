export * from './account.ts';
export * from './credentials.ts';
export * from './members.ts';
export * from './mutations.ts';
export * from './open-account.ts';
export * from './working-hours.ts';
export { admitMember, invitationSchema, inviteMember, removeMember } from './team.ts';
export * from './subscription.ts';

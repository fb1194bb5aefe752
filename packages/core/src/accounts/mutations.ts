export { updateAccount } from './update-account.ts';
export { setRole, transferOwnership, updateProfile } from './team.ts';

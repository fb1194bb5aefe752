export { updateAccount } from './update-account.ts';

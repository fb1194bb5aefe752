export {
  followOtherTabs,
  restoreSession,
  session,
  signOut,
  startSession,
  switchAccount,
} from './session';
export { SignedIn } from './signed-in';

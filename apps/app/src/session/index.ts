export { followOtherTabs, restoreSession, session, signOut, startSession } from './session';
export { SignedIn } from './signed-in';

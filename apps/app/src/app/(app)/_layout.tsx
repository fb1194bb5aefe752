export { SignedInFrame as default } from '@/features/shell/signed-in-frame';

// A lead opened by its address has the board behind it.
export const unstable_settings = { anchor: '(tabs)' };

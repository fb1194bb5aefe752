import { Redirect, Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { useSlot } from '@/platform/slot';
import { session } from '@/session';

/** The layout of the screens before sign-in, which gives way as soon as an account is open. */
export function SignedOut(): ReactNode {
  const { status } = useSlot(session);
  return status === 'open' || status === 'storageFailed' ? <Redirect href="/pipeline" /> : <Slot />;
}

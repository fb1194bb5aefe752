import type { Href } from 'expo-router';
import { goBack } from '@/ui';

/** Closes the lead's panel, or its screen on a phone, and shows what it was opened from. */
export function closeLead(): void {
  goBack('/pipeline');
}

export function leadHref(leadId: string): Href {
  return `/leads/${leadId}`;
}

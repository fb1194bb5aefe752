import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Dresses what surrounds the app: here the status bar, and on the web the page. */
export function PageStyle(): ReactNode {
  return <StatusBar style="auto" />;
}

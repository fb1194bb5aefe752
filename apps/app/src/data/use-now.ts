import { useNow as useDeviceMinute } from '@/i18n';
import { useClient } from './client-context';

/** The server's time, ticking each minute. Rules use this, as a device's clock may be days out. */
export function useNow(): number {
  return useClient().now(useDeviceMinute());
}

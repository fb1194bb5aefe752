import { useLocalSearchParams } from 'expo-router';
import { pageAddress } from '@/platform/page-address';

/** The server and the token of the invitation or reset link that opened this page. */
export function useLink(): { serverUrl: string; token: string } {
  const { '#': fragment = '' } = useLocalSearchParams<{ '#'?: string }>();
  const address = pageAddress();
  return {
    serverUrl: address ? new URL(address).origin : '',
    token: new URLSearchParams(fragment).get('token') ?? '',
  };
}

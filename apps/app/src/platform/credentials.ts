import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'session-token';

export const usesCookie: boolean = false;

export async function readToken(): Promise<string | undefined> {
  return (await getItemAsync(KEY)) ?? undefined;
}

export function keepToken(token: string | undefined): Promise<void> {
  return token ? setItemAsync(KEY, token) : deleteItemAsync(KEY);
}

export function openSocket(url: string, headers: Record<string, string>): WebSocket {
  // React Native's WebSocket takes headers, which the DOM's types know nothing of.
  const Socket = WebSocket as new (url: string, protocols: undefined, options: object) => WebSocket;
  return new Socket(url, undefined, { headers });
}

// The session is an HttpOnly cookie, which the browser sends and no script can read.

export const usesCookie: boolean = true;

export function readToken(): Promise<undefined> {
  return Promise.resolve(undefined);
}

export function keepToken(): Promise<void> {
  return Promise.resolve();
}

export function openSocket(url: string): WebSocket {
  return new WebSocket(url);
}

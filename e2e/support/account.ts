import { randomUUID } from 'node:crypto';

/** Calls a route under /api/v1, or an absolute URL, and throws unless it succeeds. */
export type Api = <Answer = unknown>(
  method: string,
  path: string,
  body?: object,
) => Promise<Answer>;

export interface Account {
  name: string;
  email: string;
  password: string;
  companyName: string;
  token: string;
  api: Api;
}

export function restApi(serverUrl: string, token?: string): Api {
  return async <Answer>(method: string, path: string, body?: object) => {
    const response = await fetch(URL.canParse(path) ? path : `${serverUrl}/api/v1${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Answer;
  };
}

/** Signs up a new business. `fields` adds to or replaces the body of the request. */
export async function createAccount(
  serverUrl: string,
  fields: Record<string, string> = {},
): Promise<Account> {
  const owner = {
    name: 'Ana Costa',
    email: `ana.${randomUUID().slice(0, 8)}@example.com`,
    password: 'seven green bicycles',
    companyName: 'Costa Bikes',
    ...fields,
  };
  const { token } = await restApi(serverUrl)<{ token: string }>('POST', '/auth/sign-up', owner);
  return { ...owner, token, api: restApi(serverUrl, token) };
}

/** What `JSON.parse` returns: a test reads the fields it expects and asserts their values. */
type Json = ReturnType<typeof JSON.parse>;

export interface Answer {
  status: number;
  headers: Headers;
  body: Json;
}

export interface RestClient {
  get(path: string): Promise<Answer>;
  post(path: string, body?: unknown): Promise<Answer>;
  put(path: string, body: unknown): Promise<Answer>;
  patch(path: string, body: unknown): Promise<Answer>;
  delete(path: string): Promise<Answer>;
}

/** Calls the API at `url` over real HTTP. Paths are relative to `/api/v1`. */
export function createRestClient(url: string, headers: Record<string, string> = {}): RestClient {
  const method = (name: string) => async (path: string, body?: unknown) => {
    const response = await fetch(`${url}/api/v1${path}`, {
      method: name,
      // A connection kept alive would be found dead by the first request after a restart.
      headers: {
        connection: 'close',
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  };
  return {
    get: method('GET'),
    post: method('POST'),
    put: method('PUT'),
    patch: method('PATCH'),
    delete: method('DELETE'),
  };
}

import type { FieldError } from '@crm/core/mutation';
import pRetry from 'p-retry';

const DEFAULT_TIMEOUT = 30_000;

export interface ApiOptions {
  serverUrl: string;
  /** Left out in a browser, whose session is a cookie. */
  token?: string;
  fetch?: typeof fetch;
}

export interface RequestOptions {
  /** With backoff, for faults that may pass. Three for a GET; none for what may not be repeatable. */
  retries?: number;
  timeout?: number;
  signal?: AbortSignal;
}

interface ProblemDocument {
  code?: string;
  detail?: string;
  errors?: FieldError[];
}

/** Its message can be shown to a person. A `status` of 0 means that no answer came. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly errors: FieldError[];

  constructor(status: number, { code = 'unreachable', detail, errors = [] }: ProblemDocument) {
    super(detail ?? /* i18n */ 'The server cannot be reached. Check your connection and retry.');
    this.status = status;
    this.code = code;
    this.errors = errors;
  }

  get mayPass(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export class Api {
  readonly baseUrl: string;
  readonly headers: Record<string, string>;
  readonly #fetch: typeof fetch;

  constructor({ serverUrl, token, fetch: send = (...request) => fetch(...request) }: ApiOptions) {
    this.baseUrl = `${serverUrl}/api/v1`;
    this.headers = token ? { authorization: `Bearer ${token}` } : {};
    this.#fetch = send;
  }

  get<Answer>(path: string, options?: RequestOptions): Promise<Answer> {
    return this.request('GET', path, undefined, { retries: 3, ...options });
  }

  post<Answer>(path: string, body?: object, options?: RequestOptions): Promise<Answer> {
    return this.request('POST', path, body, options);
  }

  request<Answer>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    body?: object,
    options: RequestOptions = {},
  ): Promise<Answer> {
    const init = {
      method,
      headers: { ...this.headers, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
    };
    return pRetry(() => this.#send(path, init, options) as Promise<Answer>, {
      retries: options.retries ?? 0,
      minTimeout: 300,
      shouldRetry: ({ error }) => error instanceof ApiError && error.mayPass,
    });
  }

  async #send(path: string, init: RequestInit, options: RequestOptions): Promise<unknown> {
    const timeout = AbortSignal.timeout(options.timeout ?? DEFAULT_TIMEOUT);
    const signal = options.signal ? AbortSignal.any([options.signal, timeout]) : timeout;
    let response: Response;
    let answer: unknown;
    try {
      response = await this.#fetch(this.baseUrl + path, { ...init, signal });
      answer = response.status === 204 ? null : await response.json();
    } catch {
      // An answer that is not JSON came from a proxy or a hotel's Wi-Fi, not from our server.
      throw new ApiError(0, {});
    }
    if (!response.ok) throw new ApiError(response.status, answer as ProblemDocument);
    return answer;
  }
}

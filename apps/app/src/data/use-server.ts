import { ApiError } from '@crm/client';
import { useLingui } from '@lingui/react/macro';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { sentence } from '@/i18n';
import { toast } from '@/ui';
import { useClient } from './client-context';
import { failureOf } from './form-errors';

/** For what devices do not replicate. The API retries three times before this reports an error. */
export function useServerQuery<Answer>(path: string | null): UseQueryResult<Answer> {
  const { api } = useClient();
  return useQuery({
    queryKey: [path],
    queryFn: ({ signal }) => api.get<Answer>(path ?? '', { signal }),
    enabled: path !== null,
    retry: false,
    networkMode: 'always',
  });
}

type Method = 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls a route that changes something, then brings the replica and every query up to date. */
export function useServerAction(): <Answer>(
  method: Method,
  path: string,
  body?: object,
) => Promise<Answer> {
  const { api, connection } = useClient();
  const queries = useQueryClient();
  return async <Answer>(method: Method, path: string, body?: object) => {
    // A POST may have taken effect although its answer was lost, so only a person repeats it.
    const answer = await api.request<Answer>(method, path, body, {
      retries: method === 'POST' ? 0 : 3,
    });
    await Promise.all([connection.sync(), queries.invalidateQueries()]);
    return answer;
  };
}

/** The same, for a button with no form. A failure shows with Retry, and it resolves to undefined. */
export function useServerButton(): <Answer>(
  method: Method,
  path: string,
  body?: object,
) => Promise<Answer | undefined> {
  const { t } = useLingui();
  const call = useServerAction();
  return function press<Answer>(
    method: Method,
    path: string,
    body?: object,
  ): Promise<Answer | undefined> {
    return call<Answer>(method, path, body).catch((error: unknown) => {
      const retry = { label: t`Retry`, onPress: () => void press(method, path, body) };
      toast(
        sentence(failureOf(error)),
        error instanceof ApiError && error.mayPass ? retry : undefined,
      );
      return undefined;
    });
  };
}

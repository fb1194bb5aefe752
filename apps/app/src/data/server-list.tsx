import type { ReactNode } from 'react';
import { InlineError, Section } from '@/ui';
import { useServerQuery } from './use-server';

interface ServerListProps<Item> {
  path: string;
  title?: string;
  renderItem: (item: Item) => ReactNode;
}

/** A short list from the API, which shows nothing when it is empty and Retry when it cannot be had. */
export function ServerList<Item>({ path, title, renderItem }: ServerListProps<Item>): ReactNode {
  const { data, error, refetch } = useServerQuery<{ items: Item[] }>(path);
  if (error) return <InlineError message={error.message} onRetry={refetch} />;
  return !!data?.items.length && <Section title={title}>{data.items.map(renderItem)}</Section>;
}

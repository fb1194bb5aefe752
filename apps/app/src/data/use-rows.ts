import type { Account, Member } from '@crm/core/accounts';
import type { Index, Rows, Table } from '@crm/core/store';
import { useClient } from './client-context';
import { useReplica } from './use-replica';

export function useRow<T extends Table>(
  table: T,
  id: string | null | undefined,
): Rows[T] | undefined {
  return useReplica((replica) => (id ? replica.table(table).get(id) : undefined));
}

/** Unordered. The list keeps its identity until one of its rows changes. */
export function useRows<T extends Table>(table: T): readonly Rows[T][] {
  return useReplica((replica) => replica.table(table).all());
}

export function useRowsBy<T extends Table>(
  table: T,
  index: Index<T>,
  key: string,
): readonly Rows[T][] {
  return useReplica((replica) => replica.table(table).find(index, key));
}

export function useViewer(): { account: Account; member: Member } {
  const { device } = useClient();
  const account = useRow('accounts', device.accountId);
  const member = useRow('members', device.memberId);
  if (!account || !member) throw new Error('The account has not been loaded');
  return { account, member };
}

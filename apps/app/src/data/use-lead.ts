import { ApiError } from '@crm/client';
import type { Contact, Lead } from '@crm/core/leads';
import type { Conversation } from '@crm/core/messaging';
import { useEffect, useState } from 'react';
import { useClient } from './client-context';
import { useRow } from './use-rows';
import { useSyncStatus } from './use-sync-status';

export interface Absent {
  status: 'loading' | 'missing' | 'unreachable';
  retry: () => void;
}

export type Found<Rows> = (Rows & { status: 'ready' }) | Absent;

/** A lead that the device lacks is asked of the server, which also knows what a merged one became. */
export function useLead(id: string): Found<{ lead: Lead; contact: Contact }> {
  const { row: lead, absent } = useBorrowed('leads', id);
  const contact = useRow('contacts', lead?.contactId);
  return lead && contact ? { status: 'ready', lead, contact } : absent;
}

export function useThread(
  conversationId: string,
): Found<{ lead: Lead; contact: Contact; conversation: Conversation }> {
  const { row: conversation, absent } = useBorrowed('conversations', conversationId);
  const lead = useRow('leads', conversation?.leadId);
  const contact = useRow('contacts', lead?.contactId);
  return conversation && lead && contact
    ? { status: 'ready', lead, contact, conversation }
    : absent;
}

interface Answer {
  id: string;
  foundId?: string;
  failure?: 'missing' | 'unreachable';
}

function useBorrowed<T extends 'leads' | 'conversations'>(table: T, id: string) {
  const client = useClient();
  const { connection } = useSyncStatus();
  const [lastAnswer, setAnswer] = useState<Answer>();
  const [attempt, setAttempt] = useState(0);
  const answer = lastAnswer?.id === id ? lastAnswer : undefined;
  const row = useRow(table, answer?.foundId ?? id);
  const isHeld = row !== undefined;

  useEffect(() => {
    if (isHeld) return;
    let wanted = true;
    client.borrow(table, id).then(
      (foundId) => wanted && setAnswer({ id, foundId }),
      (error: unknown) => {
        const isMissing = error instanceof ApiError && !error.mayPass;
        if (wanted) setAnswer({ id, failure: isMissing ? 'missing' : 'unreachable' });
      },
    );
    return () => {
      wanted = false;
    };
  }, [client, table, id, isHeld, connection, attempt]);

  const retry = () => {
    setAnswer(undefined);
    setAttempt(attempt + 1);
  };
  const absent: Absent = { status: answer?.failure ?? 'loading', retry };
  return { row, absent };
}

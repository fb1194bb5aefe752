import type { Contact, Lead } from '@crm/core/leads';
import { useLingui } from '@lingui/react/macro';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useServerQuery } from '@/data';
import { Button, InlineError, makeStyles, Text } from '@/ui';
import { LeadRow } from './lead-row';

/** A lead as the REST API lists it, with its value as a decimal number. */
export interface ListedLead extends Pick<Lead, 'id' | 'title' | 'stageId' | 'value' | 'currency'> {
  contact: Pick<Contact, 'id' | 'name' | 'company'>;
}

interface ServerLeadsProps {
  query: Record<string, string>;
  emptyText?: string;
  skip?: (lead: ListedLead) => boolean;
  rowProps?: (lead: ListedLead) => Partial<ComponentProps<typeof LeadRow>>;
}

/** One page of `GET /leads`, and on request the next below it. */
export function ServerLeads(props: ServerLeadsProps): ReactNode {
  const { query, emptyText, skip, rowProps } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const [wantsMore, setWantsMore] = useState(false);
  const path = `/leads?${new URLSearchParams(query).toString()}`;
  const { data, error, refetch } = useServerQuery<{ items: ListedLead[]; next: string | null }>(
    path,
  );
  if (error) return <InlineError message={error.message} onRetry={refetch} />;
  if (!data?.items.length) {
    return (
      emptyText && (
        <Text variant="small" color="muted" center style={styles.empty}>
          {data ? emptyText : t`Loading…`}
        </Text>
      )
    );
  }
  return (
    <>
      {data.items
        .filter((lead) => !skip?.(lead))
        .map((lead) => (
          <LeadRow
            key={lead.id}
            lead={{ ...lead, value: Math.round(lead.value * 100) }}
            contact={lead.contact}
            {...rowProps?.(lead)}
          />
        ))}
      {data.next && wantsMore && <ServerLeads {...props} query={{ ...query, cursor: data.next }} />}
      {data.next && !wantsMore && (
        <Button label={t`Show more`} variant="ghost" onPress={() => setWantsMore(true)} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ empty: { padding: space.md } }));

import type { Stage } from '@crm/core/pipelines';
import { RECENT_PERIOD } from '@crm/core/leads';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/data';
import { ServerLeads } from '@/features/search/server-leads';
import { Button } from '@/ui';

/** Leads closed before the board's 90 days, fetched when asked for. */
export function OlderLeads({ stage }: { stage: Stage }): ReactNode {
  const { t } = useLingui();
  const now = useNow();
  const [before, setBefore] = useState<string>();
  if (before) {
    return (
      <ServerLeads
        query={{ stageId: stage.id, closedBefore: before }}
        emptyText={t`No older leads`}
      />
    );
  }
  return (
    <Button
      label={t`Show older`}
      variant="ghost"
      onPress={() => setBefore(new Date(now - RECENT_PERIOD).toISOString())}
    />
  );
}

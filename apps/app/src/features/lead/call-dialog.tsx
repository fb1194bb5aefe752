import { callOutcomes, logCall, type CallLog } from '@crm/core/timeline';
import { newId } from '@crm/core/values';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { FormDialog, useClient, useRowsBy } from '@/data';
import { outcomeNames } from '@/features/timeline/describe-event';
import { FormTextField, Tabs } from '@/ui';

const schema = logCall.input.pick({ outcome: true, note: true });

interface CallDialogProps {
  leadId: string;
  direction: CallLog['direction'];
  onClose: () => void;
}

export function CallDialog({ leadId, direction, onClose }: CallDialogProps): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const conversations = useRowsBy('conversations', 'leadId', leadId);
  // As of when the call began: a message that came during it was not answered by it.
  const [seenCounts] = useState(() =>
    Object.fromEntries(conversations.map(({ id, inboundCount }) => [id, inboundCount])),
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { outcome: 'connected', note: '' },
  });
  const outcomes = callOutcomes.map((value) => ({ value, label: t(outcomeNames[value]) }));
  return (
    <FormDialog
      title={direction === 'out' ? t`How did the call go?` : t`Log a received call`}
      form={form}
      onSubmit={(call) =>
        client.mutate(logCall, { ...call, id: newId(), leadId, direction, seenCounts })
      }
      onClose={onClose}
    >
      {() => (
        <>
          <Controller
            control={form.control}
            name="outcome"
            render={({ field }) => (
              <Tabs
                variant="segmented"
                label={t`Outcome`}
                tabs={outcomes}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField control={form.control} name="note" label={t`Note`} multiline />
        </>
      )}
    </FormDialog>
  );
}

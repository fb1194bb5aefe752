import {
  addLeadToContact,
  createLead,
  leadFormSchema,
  type Duplicate,
  type Lead,
} from '@crm/core/leads';
import { hundredthsSchema, newId, parseAmount } from '@crm/core/values';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { showErrors, useClient, useViewer } from '@/data';
import { decimalMark } from '@/i18n';

const schema = leadFormSchema.extend({
  value: z
    .string()
    .transform((typed) => parseAmount(typed, decimalMark))
    .pipe(hundredthsSchema),
});

export type QuickAddValues = z.input<typeof schema>;

export interface QuickAdd {
  form: UseFormReturn<QuickAddValues, unknown, z.output<typeof schema>>;
  /** Set by a save that found a contact with this phone or e-mail, until either is changed. */
  duplicate: Duplicate | undefined;
  /** With the warning showing, adds another lead to that contact. */
  save: () => void;
}

export function useQuickAdd(
  initial: Partial<QuickAddValues>,
  onAdded: (lead: Lead) => void,
  source: 'manual' | 'card' = 'manual',
): QuickAdd {
  const client = useClient();
  const { account } = useViewer();
  const blank = {
    name: '',
    phone: '',
    country: account.country,
    email: '',
    company: '',
    value: '',
  };
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { ...blank, ...initial } });
  const addresses = useWatch({ control: form.control, name: ['phone', 'country', 'email'] }).join();
  const [warning, setWarning] = useState<{ addresses: string; duplicate: Duplicate }>();
  const duplicate = warning?.addresses === addresses ? warning.duplicate : undefined;
  // Fixed for the form's life, so that a double tap cannot add the lead twice.
  const [ids] = useState(() => ({ id: newId(), contactId: newId() }));

  async function add(fields: z.output<typeof schema>): Promise<void> {
    const input = { ...fields, ...ids, source };
    if (duplicate) {
      onAdded(await client.mutate(addLeadToContact, { ...input, contactId: duplicate.contactId }));
      return;
    }
    const { phone, country, email } = fields;
    const found = await client.findDuplicate({ phone, country, email });
    if (!found) {
      onAdded(await client.mutate(createLead, input));
      return;
    }
    setWarning({ addresses, duplicate: found });
    // Another lead can be added only to a contact that this device holds.
    if (!client.replica.table('leads').get(found.leadId))
      await client.borrow('leads', found.leadId);
  }

  const submit = form.handleSubmit((fields) =>
    add(fields).catch((error: unknown) => showErrors(form, error)),
  );
  return { form, duplicate, save: () => void submit() };
}

import type { Client, OutboxEntry } from '@crm/client';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

const actions: Partial<Record<string, MessageDescriptor>> = {
  createLead: msg`New lead`,
  addLeadToContact: msg`New lead`,
  moveLead: msg`Stage move`,
  assignLead: msg`New owner`,
  deleteLead: msg`Lead deleted`,
  restoreLead: msg`Lead restored`,
  addNote: msg`Note`,
  logCall: msg`Call`,
  createTask: msg`New task`,
  editTask: msg`Task changed`,
  sendMessage: msg`Message`,
  retryMessage: msg`Message sent again`,
  cancelMessage: msg`Message cancelled`,
  startConversation: msg`New chat`,
  markRead: msg`Chat read`,
  markHandled: msg`Chat handled`,
};

/** The fields of any mutation that hold what a person typed. */
const TYPED_FIELDS = ['name', 'title', 'company', 'phone', 'email', 'text', 'body', 'note'];

export interface EntryDescription {
  action: MessageDescriptor;
  /** The customer it is about, if the device still holds them. */
  who: string | undefined;
  text: string;
}

export function describeEntry({ replica }: Client, entry: OutboxEntry): EntryDescription {
  const input = entry.input as Partial<Record<string, unknown>>;
  const textOf = (field: string) => (typeof input[field] === 'string' ? input[field] : '');
  const leadId = replica.table('conversations').get(textOf('conversationId'))?.leadId;
  const lead = replica.table('leads').get(leadId ?? textOf('leadId'));
  const stage = replica.table('stages').get(textOf('stageId'));
  return {
    action: actions[entry.name] ?? msg`Edit`,
    who: lead && replica.table('contacts').get(lead.contactId)?.name,
    text: [...TYPED_FIELDS.map(textOf), stage?.name].filter(Boolean).join(' · '),
  };
}

export { addLeadToContact, createLead } from './create-lead.ts';
export { deleteLead, restoreLead } from './delete-lead.ts';
export { editAddresses, editContact } from './edit-contact.ts';
export { assignLead, editLead } from './edit-lead.ts';
export { moveLead } from './move-lead.ts';
export { tagLead } from './tag-lead.ts';

export { addLeadToContact, createLead } from './create-lead.ts';
export { moveLead } from './move-lead.ts';

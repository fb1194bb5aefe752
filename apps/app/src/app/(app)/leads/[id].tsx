export { LeadScreen as default } from '@/features/lead/lead-screen';

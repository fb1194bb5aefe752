export { InboxHome as default } from '@/features/inbox/inbox-list';

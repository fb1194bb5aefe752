export { AnsweringPage as default } from '@/features/inbox/answering-page';

export { DeletedPage as default } from '@/features/settings/deleted-page';

export { ApiKeysPage as default } from '@/features/settings/api-keys-page';

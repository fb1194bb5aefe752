export { SettingsHome as default } from '@/features/settings/settings-list';

export { ChannelsPage as default } from '@/features/settings/channels-page';

export { BotsPage as default } from '@/features/automation/bots-page';

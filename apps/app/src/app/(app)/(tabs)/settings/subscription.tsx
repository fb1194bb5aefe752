export { SubscriptionPage as default } from '@/features/billing/subscription-page';

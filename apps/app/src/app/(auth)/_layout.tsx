export { SignedOut as default } from '@/features/auth/signed-out';

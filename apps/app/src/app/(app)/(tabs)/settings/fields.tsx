export { FieldsPage as default } from '@/features/fields/fields-page';

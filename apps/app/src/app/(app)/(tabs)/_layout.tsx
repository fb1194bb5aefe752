export { SectionTabs as default } from '@/features/shell/section-tabs';

export const unstable_settings = { anchor: 'pipeline' };

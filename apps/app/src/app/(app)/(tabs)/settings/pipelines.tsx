export { PipelinesPage as default } from '@/features/stages/pipelines-page';
